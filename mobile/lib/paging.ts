import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@nearpaw/domain';

/** The address of a list's page. The first has no cursor. */
export const pagePath = (path: string, cursor: string | null): string =>
  cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${encodeURIComponent(cursor)}` : path;

/** The options with which an infinite query follows the server's cursors. */
export const BY_CURSOR = {
  initialPageParam: null as string | null,
  getNextPageParam: ({ nextCursor }: Page<unknown>): string | null => nextCursor,
};

export const itemsIn = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] =>
  pages.flatMap(({ items }) => items);
