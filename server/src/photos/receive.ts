import { rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { MAX_PHOTO_BYTES, MAX_PHOTO_MB } from '@nearpaw/domain';
import { Refusal } from '../http/refusal';
import { photoDecoder } from './decoderProcess';
import { makeRenditions, type Renditions } from './renditions';
import { newUploadFolder } from './uploadFolders';

const MAX_UNDER_WAY = { byOneAccount: 25, inAll: 200 };

function requireWithinLimit(bytes: number): void {
  if (bytes > MAX_PHOTO_BYTES) {
    throw new Refusal('tooLarge', `That photo is over ${MAX_PHOTO_MB} MB. Send a smaller one.`);
  }
}

/** Leaves the connection open after a refusal, so that the sender can read the reason. */
async function* chunksOf(body: IncomingMessage): AsyncGenerator<Buffer> {
  let received = 0;
  try {
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      requireWithinLimit((received += chunk.length));
      yield chunk;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('badInput', 'The upload was cut off.');
  } finally {
    body.resume();
  }
}

/**
 * Uploads wait on disk and are decoded one at a time. So memory doesn't grow with their number, a
 * slow sender holds nobody up, and they take one core at most.
 */
export function photoReceiver(): (userId: string, body: IncomingMessage) => Promise<Renditions> {
  const senders: string[] = [];
  const decoder = photoDecoder();
  let lastTurn: Promise<unknown> = Promise.resolve();

  async function receive(body: IncomingMessage): Promise<Renditions> {
    const folder = await newUploadFolder();
    try {
      const file = join(folder, 'photo');
      await writeFile(file, chunksOf(body));
      const turn = lastTurn.then(() => makeRenditions(decoder, file));
      lastTurn = turn.catch(() => undefined);
      return await turn;
    } finally {
      await rm(folder, { recursive: true });
    }
  }

  return async (userId, body) => {
    requireWithinLimit(Number(body.headers['content-length'] ?? 0));
    const own = senders.filter((id) => id === userId).length;
    if (own >= MAX_UNDER_WAY.byOneAccount || senders.length >= MAX_UNDER_WAY.inAll) {
      throw new Refusal('tooFast', 'Too many photos are being sent at once. Try again shortly.');
    }
    senders.push(userId);
    return receive(body).finally(() => {
      senders.splice(senders.indexOf(userId), 1);
      if (senders.length === 0) decoder.rest();
    });
  };
}
