import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { loadMore } from './loadMore';

it('keeps the news of a refresh that is under way, and adds one page', async () => {
  const cache = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  let age = 'old';
  const list = new InfiniteQueryObserver(cache, {
    queryKey: ['list'],
    queryFn: async ({ pageParam }) => `${age} ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_page, _pages, last) => last + 1,
  });
  await list.refetch();
  const stop = list.subscribe(() => undefined);
  await list.refetch();

  age = 'new';
  void cache.invalidateQueries();
  await Promise.all([loadMore(list.getCurrentResult()), loadMore(list.getCurrentResult())]);
  expect(list.getCurrentResult().data?.pages).toEqual(['new 1', 'new 2']);
  stop();
});
