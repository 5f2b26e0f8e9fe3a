import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { PHOTO_DECODER } from '../paths';

test('the decoder outlives the signals that stop the server, and ends with its input', async () => {
  const child = spawn(process.execPath, [PHOTO_DECODER, '1600', '320']);
  onTestFinished(() => void child.kill('SIGKILL'));
  const exit = once(child, 'exit');
  const answers = createInterface(child.stdout)[Symbol.asyncIterator]();

  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    child.stdin.write('no-such-photo\n');
    expect((await answers.next()).value).toBe('damaged');
    child.kill(signal);
  }
  child.stdin.end('no-such-photo\n');
  expect((await answers.next()).value).toBe('damaged');
  expect(await exit).toEqual([0, null]);
});
