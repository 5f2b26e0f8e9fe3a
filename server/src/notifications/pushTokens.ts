import { sql } from 'drizzle-orm';
import { writeAs } from '../accounts/lockUsers';
import type { Caller } from '../accounts/sessions';
import type { Db } from '../db/database';

const MAX_TOKENS = 10;

/**
 * A token names a device, so it moves to whoever registered it last: a phone that changes hands
 * must not get its last user's notifications. An account keeps its ten latest.
 */
export function storeDeviceToken(
  db: Db,
  { userId, tokenHash }: Caller,
  token: string,
): Promise<void> {
  return writeAs(db, userId, async (tx) => {
    // Read from the session's row, so that signing out at the same moment stores nothing.
    await tx.execute(sql`
      insert into push_tokens (token, session_hash)
      select ${token}, token_hash from sessions where token_hash = ${tokenHash} for key share
      on conflict (token) do update set session_hash = excluded.session_hash, seq = default`);
    await tx.execute(sql`
      delete from push_tokens where seq in (
        select seq from push_tokens join sessions on token_hash = session_hash
        where user_id = ${userId} order by seq desc offset ${MAX_TOKENS})`);
  });
}
