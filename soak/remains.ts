import { setTimeout as sleep } from 'node:timers/promises';
import { eq, gt, isNotNull } from 'drizzle-orm';
import type { Database, Db } from '../server/src/db/database';
import * as tables from '../server/src/db/schema';
import { auditBooks } from '../server/src/payments/audit';
import { rebuildAllSearchRows } from '../server/src/search/rebuild';
import { standInProcessor } from '../server/src/stand-in/processor/processor';

const { bookings, erasures, messages, notifications, paymentCalls, photos } = tables;
const { searchRows, standInCharges, users } = tables;

const SETTLE_MS = 30_000;

type Rows<Table extends { $inferSelect: object }, Key extends keyof Table['$inferSelect']> = Pick<
  Table['$inferSelect'],
  Key
>[];

/** What is in the database once all is over. */
export interface Remains {
  bookings: Rows<
    typeof bookings,
    'id' | 'ownerId' | 'caregiverId' | 'status' | 'timeline' | 'totalCents' | 'startAt' | 'endAt'
  >;
  /** In the order of their threads. */
  messages: Rows<typeof messages, 'threadId' | 'senderId' | 'text'>;
  notifications: Rows<typeof notifications, 'userId' | 'kind' | 'refId' | 'timelineIndex'>;
  /** From the processor's books, so it includes any whose booking is gone. */
  holds: Rows<typeof standInCharges, 'reference' | 'heldCents'>;
  photoUrls: string[];
  deletedUserIds: string[];
  /** Processor calls and erasures that the servers have not finished. */
  unfinished: number;
  searchRows: { found: object[]; rebuilt: object[] };
  /** The findings of `check-books`. */
  bookFaults: string[];
}

const countUnfinished = async (db: Db): Promise<number> =>
  (await db.$count(paymentCalls, eq(paymentCalls.status, 'pending'))) +
  (await db.$count(bookings, isNotNull(bookings.awaitedCallId))) +
  (await db.$count(erasures));

/** Gives the servers' own jobs time to finish what the kills cut short. */
export async function letSettle(db: Db, signal: AbortSignal): Promise<void> {
  const until = Date.now() + SETTLE_MS;
  while (Date.now() < until && (await countUnfinished(db)) > 0) await sleep(250, null, { signal });
}

export async function readRemains(database: Database): Promise<Remains> {
  const { db } = database;
  const bookFaults: string[] = [];
  const auditor = { database, processor: standInProcessor(db) };
  for await (const { bookingId, faults } of auditBooks(auditor)) {
    bookFaults.push(...faults.map((fault) => `${bookingId} ${fault}`));
  }
  const readSearchRows = (): Promise<object[]> => db.select().from(searchRows);
  const found = await readSearchRows();
  await rebuildAllSearchRows(db, new Date());
  const deleted = await db.select().from(users).where(isNotNull(users.deletionRequestedAt));
  return {
    bookings: await db.select().from(bookings),
    messages: await db.select().from(messages).orderBy(messages.position),
    notifications: await db.select().from(notifications),
    holds: await db.select().from(standInCharges).where(gt(standInCharges.heldCents, 0)),
    photoUrls: (await db.select().from(photos)).map(({ url }) => url),
    deletedUserIds: deleted.map(({ id }) => id),
    unfinished: await countUnfinished(db),
    searchRows: { found, rebuilt: await readSearchRows() },
    bookFaults,
  };
}
