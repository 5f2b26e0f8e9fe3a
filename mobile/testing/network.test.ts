import { takeStrays } from './fakes/network';

test('a request or socket to another server is stopped, and fails its test', async () => {
  // Our own server under another name, so that nothing leaves even if the guard is broken.
  const elsewhere = process.env.NEARPAW_API_URL!.replace('127.0.0.1', 'localhost');
  const socket = elsewhere.replace('http', 'ws');
  await expect(fetch(elsewhere)).rejects.toThrow('outside our server');
  expect(() => new XMLHttpRequest().open('GET', elsewhere)).toThrow('outside our server');
  expect(() => new WebSocket(socket)).toThrow('outside our server');
  expect(takeStrays()).toEqual([elsewhere, elsewhere, socket]);
});
