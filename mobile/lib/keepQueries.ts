import { focusManager, onlineManager } from '@tanstack/react-query';
import type { InfiniteData, Query, QueryCache } from '@tanstack/react-query';
import type { AccountStorage } from './accountStorage';
import { RequestError } from './api';
import { isRecent, readCopies, withinLimits, writeCopies, type Copy } from './keptCopies';

/** Saving waits for a pause, so that it never delays the answer to a tap. */
const SAVE_AFTER_MS = 1000;
/** How long the server has to answer before the device's copy is shown in the meantime. */
const PATIENCE_MS = 2000;
/** Unchanged data is not written again at each poll, only often enough not to age out. */
const RENEW_AFTER_MS = 60 * 60_000;
const MOST_PAGES = 3;

const isKept = (query: Query): boolean => query.meta?.keep === true;

const isRefused = ({ state: { error } }: Query): boolean =>
  error instanceof RequestError && error.refused;

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

const firstPages = (data: unknown): unknown =>
  isPaged(data)
    ? { pages: data.pages.slice(0, MOST_PAGES), pageParams: data.pageParams.slice(0, MOST_PAGES) }
    : data;

/**
 * Copies the queries marked `keep` to the device. A copy is shown only while the server is out of
 * reach or slow, so with a connection no screen opens on an old price and no launch waits for
 * storage. Gives a function that saves and stops.
 */
export function keepQueries(cache: QueryCache, storage: AccountStorage): () => void {
  let copies = new Map<string, Copy>();
  const lastCopied = new WeakMap<Query, unknown>();
  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  const waits = new Set<ReturnType<typeof setTimeout>>();

  const keptQueries = (): Query[] => cache.getAll().filter(isKept);
  const byHash = (list: Copy[]): Map<string, Copy> => new Map(list.map((one) => [one.hash, one]));

  function showCopy(query: Query): void {
    const copy = copies.get(query.queryHash);
    const { data, error } = query.state;
    if (data !== undefined || !copy || !isRecent(copy) || isRefused(query)) return;
    lastCopied.set(query, copy.data);
    query.setState({
      data: copy.data,
      dataUpdatedAt: copy.at,
      status: error ? 'error' : 'success',
      isInvalidated: true,
    });
  }

  function showCopiesIfOffline(): void {
    if (!onlineManager.isOnline()) keptQueries().forEach(showCopy);
  }

  const restored = readCopies(storage).then((list) => {
    copies = byHash(list);
    showCopiesIfOffline();
  });

  function showCopyIfSlow(query: Query): void {
    const wait = setTimeout(() => {
      waits.delete(wait);
      if (query.state.fetchStatus === 'fetching') showCopy(query);
    }, PATIENCE_MS);
    waits.add(wait);
  }

  /** True when this changed the copies. */
  function takeCopy(query: Query): boolean {
    const { queryHash: hash, queryKey, state } = query;
    if (isRefused(query)) return copies.delete(hash);
    const { data, dataUpdatedAt: at } = state;
    const due = at - (copies.get(hash)?.at ?? at) > RENEW_AFTER_MS;
    if (data === undefined || (data === lastCopied.get(query) && !due)) return false;
    lastCopied.set(query, data);
    copies.set(hash, { hash, kind: String(queryKey[0]), at, data: firstPages(data) });
    return true;
  }

  function save(): void {
    clearTimeout(saveTimer);
    const queries = keptQueries();
    void restored.then(() => {
      if (queries.filter(takeCopy).length === 0) return undefined;
      const list = withinLimits([...copies.values()]);
      copies = byHash(list);
      return writeCopies(storage, list);
    });
  }

  const stops = [
    cache.subscribe((event) => {
      const action = event.type === 'updated' ? event.action.type : event.type;
      const query: Query = event.query;
      if (!isKept(query)) return;
      if (action === 'added' || action === 'fetch') {
        if (!onlineManager.isOnline()) showCopy(query);
        else if (action === 'fetch' && query.state.data === undefined) showCopyIfSlow(query);
      } else if (action === 'success' || action === 'error' || action === 'observerAdded') {
        clearTimeout(saveTimer);
        saveTimer = setTimeout(save, SAVE_AFTER_MS);
      }
    }),
    onlineManager.subscribe(showCopiesIfOffline),
    focusManager.subscribe((focused) => focused || save()),
  ];

  return () => {
    for (const stop of stops) stop();
    waits.forEach(clearTimeout);
    save();
  };
}
