import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, type SignInInput } from '@nearpaw/domain';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow, type Statement } from '../db/database';
import { sessions, users } from '../db/schema';
import { Refusal } from '../http/refusal';

const SESSION_MS = 90 * DAY_MS;

export const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

/** The prefix keeps a typed subject from ever equalling a device key's hash. */
export const demoSubject = (subject: string): string => `demo:${subject}`;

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
      .for('share');
    if (found.length === 0) throw new Refusal('missing', 'No account has that recovery key.');
    const user = onlyRow(found);
    await tx
      .delete(sessions)
      .where(and(eq(sessions.userId, user.id), lte(sessions.expiresAt, now)));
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

export async function closeSession({ database }: Context, { tokenHash }: Caller): Promise<void> {
  await database.db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}
