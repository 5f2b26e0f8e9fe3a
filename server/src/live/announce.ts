import { randomUUID } from 'node:crypto';
import type { ServerFrame } from '@nearpaw/domain';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

export const LIVE_CHANNEL = 'live';

type Sessions = { tokenHash: string } | { userId: string };

/** What one server process tells them all. */
export type Announcement = { to: string[]; frame: ServerFrame } | { end: Sessions };

/** A NOTIFY carries under 8,000 bytes, and a character takes up to four. */
const PART = /.{1,1900}/gsu;

/**
 * Each part reads `<id> <parts to come> <text>`. The id keeps PostgreSQL from folding equal parts
 * into one. A transaction's notifications arrive together and in order.
 */
async function broadcast(tx: Db, announcement: Announcement): Promise<void> {
  const id = randomUUID();
  const parts = JSON.stringify(announcement).match(PART) ?? [];
  const calls = parts.map(
    (part, index) =>
      sql`pg_notify(${LIVE_CHANNEL}, ${`${id} ${parts.length - index - 1} ${part}`})`,
  );
  await tx.execute(sql`select ${sql.join(calls, sql`, `)}`);
}

/** Sends a frame to these users' sockets, in every server process, when `tx` commits. */
export function announce(tx: Db, userIds: string[], frame: ServerFrame): Promise<void> {
  return broadcast(tx, { to: [...new Set(userIds)], frame });
}

/** Closes the sockets of one session or of a whole account, in every process, when `tx` commits. */
export function endSockets(tx: Db, sessions: Sessions): Promise<void> {
  return broadcast(tx, { end: sessions });
}

/** Puts the channel's payloads back together. */
export function readAnnouncements(
  hear: (announcement: Announcement) => void,
): (payload: string) => void {
  let heard = { id: '', text: '' };
  return (payload) => {
    const [, id = '', toCome, part = ''] = /^(\S+) (\d+) (.*)$/s.exec(payload) ?? [];
    heard = { id, text: id === heard.id ? heard.text + part : part };
    if (toCome === '0') hear(JSON.parse(heard.text) as Announcement);
  };
}
