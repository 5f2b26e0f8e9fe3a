import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { PHOTO_SIDE_PX, THUMB_SIDE_PX } from '@nearpaw/domain';
import { PHOTO_DECODER } from '../paths';

const DECODE_WITHIN_MS = 60_000;

/** With one arena and a fixed threshold, glibc gives each photo's buffers back to the system. */
const ALLOCATOR = { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '131072' };

interface Running {
  child: ChildProcess;
  answers: AsyncIterator<string>;
}

function start(): Running {
  const args = [PHOTO_DECODER, String(PHOTO_SIDE_PX), String(THUMB_SIDE_PX)];
  const child = spawn(process.execPath, args, {
    env: ALLOCATOR,
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  // Either failure also ends the answers. Unheard, it would end the server.
  child.on('error', () => undefined).stdin.on('error', () => undefined);
  return { child, answers: createInterface(child.stdout)[Symbol.asyncIterator]() };
}

export interface Decoder {
  /** Takes one file at a time. False means that it is damaged. */
  decode(file: string): Promise<boolean>;
  /** Ends the process. The next photo starts another. */
  rest(): void;
}

/**
 * Decoding has a process of its own: in this one, the allocator would keep the memory of the largest
 * photo in every thread, and a decoder's crash would end the server. Starting a process holds up
 * every request for some milliseconds, so one serves a whole run of photos.
 */
export function photoDecoder(): Decoder {
  let running: Running | undefined;

  function rest(): void {
    running?.child.kill('SIGKILL');
    running = undefined;
  }

  async function decode(file: string): Promise<boolean> {
    const { child, answers } = (running ??= start());
    child.stdin?.write(`${file}\n`);
    const timer = setTimeout(rest, DECODE_WITHIN_MS);
    const { done, value } = await answers.next().finally(() => clearTimeout(timer));
    if (!done) return value === 'done';
    rest();
    throw new Error('The photo decoder ended without an answer.');
  }

  return { decode, rest };
}
