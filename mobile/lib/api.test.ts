import { api, isUnreachable } from './api';
import { newQueryClient } from './newQueryClient';

/** As Expo's fetch on Android: a body that breaks off never settles, even when it is aborted. */
beforeEach(() => {
  jest.useFakeTimers();
  const cutShort = { status: 200, text: () => new Promise(() => undefined) } as Response;
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(cutShort);
});

it('gives up on a reply that stops after its headers', async () => {
  const failed = jest.fn();
  api.post('/bookings').catch(failed);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls).toMatchObject([
    [{ status: null, message: expect.stringMatching(/taking too long/) }],
  ]);
});

it('tries a stalled read once more, and does not call it a lost connection', async () => {
  const failed = jest.fn();
  const read = jest.fn(() => api.get('/pets'));
  newQueryClient()
    .query({ queryKey: ['pets'], queryFn: read, gcTime: Infinity })
    .catch(failed);
  await jest.advanceTimersByTimeAsync(31_000);
  expect(failed.mock.calls).toMatchObject([[{ message: expect.stringMatching(/too long/) }]]);
  expect(isUnreachable(failed.mock.calls[0][0])).toBe(false);
  expect(read).toHaveBeenCalledTimes(2);
});

it('lets go of such a reply at once when its reader does', async () => {
  const failed = jest.fn();
  const reader = new AbortController();
  api.get('/pets', { signal: reader.signal }).catch(failed);
  await jest.advanceTimersByTimeAsync(1);
  reader.abort();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
