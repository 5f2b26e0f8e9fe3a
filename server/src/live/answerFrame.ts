import { clientFrame, type ClientFrame, type ServerFrame } from '@nearpaw/domain';
import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';
import { identify } from '../accounts/sessions';
import { markRead } from '../chat/markRead';
import { sendMessage } from '../chat/sendMessage';
import type { Context } from '../context';
import { sessions } from '../db/schema';
import { ourFailure } from '../http/errorHandler';
import { Refusal } from '../http/refusal';
import type { Peer } from './peer';
import type { Switchboard } from './switchboard';

/** What all of a process's sockets share. */
export interface Exchange {
  context: Context;
  switchboard: Switchboard;
  countFrame(userId: string): void;
  log: FastifyBaseLogger;
}

const namesMessage = z.object({ clientId: z.string() });

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function readFrame(json: unknown): ClientFrame {
  if (json === undefined) throw new Refusal('badInput', 'A frame must be JSON.');
  const { data, error } = clientFrame.safeParse(json);
  if (error) throw new Refusal('badInput', error.issues[0]?.message ?? error.message);
  return data;
}

async function signIn(
  { context, switchboard }: Exchange,
  peer: Peer,
  json: unknown,
): Promise<void> {
  const frame = clientFrame.safeParse(json).data;
  if (frame?.type !== 'auth') {
    throw new Refusal('noSession', 'The first frame must be auth, with a session token.');
  }
  const caller = await identify(context, frame.token);
  switchboard.assign(peer, caller);
  // Read after assigning: a session that ends at this moment is either gone here or announced later.
  const [session] = await context.database.db
    .select({ expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, caller.tokenHash));
  if (!session) throw new Refusal('noSession', 'Please sign in again.');
  peer.expiresAt = session.expiresAt;
  peer.send({ type: 'ready' });
}

async function obey(exchange: Exchange, peer: Peer, userId: string, json: unknown): Promise<void> {
  exchange.countFrame(userId);
  const frame = readFrame(json);
  switch (frame.type) {
    case 'message.send':
      return sendMessage(exchange.context, userId, frame);
    case 'message.read':
      return markRead(exchange.context, userId, frame);
    case 'ping':
      return peer.send({ type: 'pong' });
    case 'auth':
      throw new Refusal('wrongState', 'This connection is already signed in.');
  }
}

type Failure = Pick<Extract<ServerFrame, { type: 'error' }>, 'status' | 'message'>;

function failureOf(error: unknown, log: FastifyBaseLogger): Failure {
  if (error instanceof Refusal) return { status: error.statusCode, message: error.message };
  log.error({ err: error }, 'frame failed');
  return ourFailure(error);
}

/** Does what one frame asks. Never rejects: a failure goes to the peer as an `error` frame. */
export async function answerFrame(exchange: Exchange, peer: Peer, text: string): Promise<void> {
  peer.endIfExpired();
  if (peer.ended) return;
  const json = readJson(text);
  const { caller } = peer;
  try {
    await (caller ? obey(exchange, peer, caller.userId, json) : signIn(exchange, peer, json));
  } catch (error) {
    const failure = failureOf(error, exchange.log);
    peer.send({ type: 'error', ...failure, ...namesMessage.safeParse(json).data });
    if (failure.status === 401) peer.end('sessionEnded');
    else if (!caller) peer.end('unavailable');
  }
}
