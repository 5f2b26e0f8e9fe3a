import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, type SignInInput } from '@nearpaw/domain';
import { and, desc, eq, gt, notInArray, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Db, type Statement } from '../db/database';
import { sessions, users } from '../db/schema';
import { Refusal } from '../http/refusal';
import { endSockets } from '../live/announce';

const SESSION_MS = 90 * DAY_MS;
/** One more ends the oldest: a refusal would lock the account's owner out. */
const MAX_SESSIONS = 50;

export const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

const DEMO_PREFIX = 'demo:';

/** The prefix keeps a typed subject from ever equalling a device key's hash. */
export const demoSubject = (subject: string): string => DEMO_PREFIX + subject;

export const isDemoSubject = (authSubject: string): boolean => authSubject.startsWith(DEMO_PREFIX);

interface Credentials {
  authSubject: string;
  token: string;
  expiresAt: Date;
}

function credentialsFor({ demo, clock }: Context, input: SignInInput): Credentials {
  if (input.deviceKey) {
    return {
      authSubject: sha256(input.deviceKey),
      token: randomBytes(32).toString('base64url'),
      expiresAt: new Date(clock.now().getTime() + SESSION_MS),
    };
  }
  if (!demo || !input.subject) throw new Refusal('badInput', 'Signing in needs a device key.');
  // The stand-in's token is fixed, and outlives any jump of the demo's clock.
  const authSubject = demoSubject(input.subject);
  return { authSubject, token: `demo-${sha256(authSubject)}`, expiresAt: new Date('2200-01-01') };
}

/** A socket never looks at its session again, so it has to be told. */
async function endSessions(tx: Db, chosen: SQL | undefined): Promise<void> {
  const ended = await tx.delete(sessions).where(chosen).returning();
  for (const { tokenHash } of ended) await endSockets(tx, { tokenHash });
}

async function makeRoomForSession(tx: Db, userId: string, now: Date): Promise<void> {
  const own = eq(sessions.userId, userId);
  const kept = tx
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(and(own, gt(sessions.expiresAt, now)))
    .orderBy(desc(sessions.expiresAt))
    .limit(MAX_SESSIONS - 1);
  await endSessions(tx, and(own, notInArray(sessions.tokenHash, kept)));
}

export async function openSession(
  context: Context,
  input: SignInInput,
): Promise<{ token: string; user: typeof users.$inferSelect }> {
  const { authSubject, token, expiresAt } = credentialsFor(context, input);
  const now = context.clock.now();
  return context.database.db.transaction(async (tx) => {
    if (!input.existingOnly) {
      await tx.insert(users).values({ authSubject, createdAt: now }).onConflictDoNothing();
    }
    const found = await tx
      .select()
      .from(users)
      .where(eq(users.authSubject, authSubject))
      .for('no key update');
    if (found.length === 0) throw new Refusal('missing', 'No account has that recovery key.');
    const user = onlyRow(found);
    await makeRoomForSession(tx, user.id, now);
    await tx
      .insert(sessions)
      .values({ tokenHash: sha256(token), userId: user.id, expiresAt })
      .onConflictDoNothing();
    return { token, user };
  });
}

export interface Caller {
  userId: string;
  tokenHash: string;
}

const FIND_SESSION: Statement = {
  name: 'find_session',
  text: 'select user_id from sessions where token_hash = $1 and expires_at > $2',
};

export async function identify({ database, clock }: Context, token: string): Promise<Caller> {
  const tokenHash = sha256(token);
  const [session] = await database.run<{ user_id: string }>(FIND_SESSION, [
    tokenHash,
    clock.now().toISOString(),
  ]);
  if (!session) throw new Refusal('noSession', 'Please sign in again.');
  return { userId: session.user_id, tokenHash };
}

export function closeSession({ database }: Context, { tokenHash }: Caller): Promise<void> {
  return database.db.transaction((tx) => endSessions(tx, eq(sessions.tokenHash, tokenHash)));
}
