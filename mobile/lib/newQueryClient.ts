import { QueryClient } from '@tanstack/react-query';
import { OfflineError, RequestError } from './api';

declare module '@tanstack/react-query' {
  interface Register {
    /** `keep` stores a query's data on the device, to show offline. The data must be plain JSON. */
    queryMeta: { keep?: true };
  }
}

/** A time-out too: a read that an outage left hanging is not refetched when the server is back. */
const worthRetrying = (failures: number, error: Error): boolean =>
  failures < 1 &&
  !(error instanceof OfflineError) &&
  !(error instanceof RequestError && error.refused);

/**
 * `networkMode: 'always'` makes a request without a connection fail with a message. By default it
 * would wait unseen, and a write would go out later, when its author no longer expects it.
 */
export const newQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: 'always', retry: worthRetrying },
      mutations: { networkMode: 'always' },
    },
  });
