import { BONUS, isTelling, nameBonus, type Ranking } from './ranking';
import type { PlaceTable } from './table';
import type { TypedQuery } from './typedQuery';
import { nameKey } from './words';

/** Offers the places whose name is, or starts with, `key`. */
export function offerStartingWith(table: PlaceTable, key: string, ranking: Ranking): void {
  for (const named of table.named(key)) {
    if (isTelling(table, key, named)) ranking.offer(named.row, BONUS.exact + nameBonus(named.own));
  }
  table.eachStartingWith(key, (row, own) => {
    // Every large city has some foreign name under any one or two letters.
    if (own || key.length > 2) ranking.offer(row, own ? BONUS.ownPrefix : 0);
  });
}

/** Reads the query as a name, alone or followed by where the place lies. */
export function offerByName(table: PlaceTable, query: TypedQuery, ranking: Ranking): void {
  for (let nameEnd = 1; nameEnd <= query.partEnd(0) && nameEnd < query.length; nameEnd++) {
    for (const { row, own } of query.named(0, nameEnd)) {
      const { end, byCountryCode } = query.qualify(row, nameEnd);
      const bonus = nameBonus(own, byCountryCode);
      if (end === query.length) {
        const isLabel = nameKey(table.label(row)) === query.key(0);
        ranking.offer(row, BONUS.qualified + bonus + (isLabel ? BONUS.label : 0));
      } else if (query.beginsAreaOf(row, end) || query.beginsAreaOf(row, nameEnd)) {
        ranking.offer(row, bonus);
      }
    }
  }
  offerStartingWith(table, query.key(0), ranking);
}
