import type { SearchHit } from '@nearpaw/domain';

export interface RowSet {
  hits: SearchHit[];
  serviceChosen: boolean;
  hasMore: boolean;
}

export interface RowSplit {
  /** Drawn directly above the list's own rows. */
  first: SearchHit[];
  rest: RowSet;
}

/** On a phone the list draws every row. */
export const useRowSplit = (rows: RowSet): RowSplit => ({ first: [], rest: rows });
