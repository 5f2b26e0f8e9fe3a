import { QueryClient } from '@tanstack/react-query';
import { RequestError } from './api';

const worthRetrying = (failures: number, error: Error): boolean =>
  failures < 1 && !(error instanceof RequestError && error.refused);

/**
 * `networkMode: 'always'` makes a request without a connection fail with a message. By default it
 * would wait unseen, and a write would go out later, when its author no longer expects it.
 */
export const newQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: worthRetrying },
      mutations: { networkMode: 'always' },
    },
  });
