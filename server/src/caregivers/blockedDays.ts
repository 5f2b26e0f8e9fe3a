import { dayField, idField, stayOfDays, wallReading } from '@nearpaw/domain';
import type { BlockedDays, DayRange, Page, PageQuery } from '@nearpaw/domain';
import { and, eq, gte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { unavailability } from '../db/schema';
import { readCursor, toPage } from '../http/paging';
import { Refusal } from '../http/refusal';
import { bookedPart } from './calendar';
import { changeCaregiver } from './changeCaregiver';
import { findListing, requireOwnListing } from './readListing';

const MAX_BLOCKS = 100;

const notOver = (caregiverId: string, today: string): SQL | undefined =>
  and(eq(unavailability.caregiverId, caregiverId), gte(unavailability.endDate, today));

/** The blocks that have not ended, soonest first. */
export async function listBlocks(
  { database: { db }, clock }: Context,
  caregiverId: string,
  page: PageQuery,
): Promise<Page<BlockedDays>> {
  const after = readCursor(page.cursor, z.tuple([dayField, idField]));
  const listing = await findListing(db, caregiverId);
  if (!listing) return { items: [], nextCursor: null };
  const { startDate, id } = unavailability;
  const rows = await db
    .select()
    .from(unavailability)
    .where(
      and(
        notOver(caregiverId, wallReading(clock.now(), listing.timeZone).day),
        after && sql`(${startDate}, ${id}) > (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(startDate, id)
    .limit(page.limit + 1);
  return toPage(rows, page.limit, (block) => [block.startDate, block.id]);
}

/** Blocking the same days again gives the same block, so a retry is harmless. */
export function addBlock(
  context: Context,
  caregiverId: string,
  days: DayRange,
): Promise<BlockedDays> {
  return changeCaregiver(context, caregiverId, async (tx) => {
    const { timeZone } = await requireOwnListing(tx, caregiverId);
    const today = wallReading(context.clock.now(), timeZone).day;
    if (days.endDate < today) throw new Refusal('badInput', 'Those dates have already passed.');
    if (await bookedPart(tx, caregiverId, stayOfDays(days, timeZone))) {
      throw new Refusal('wrongState', 'You have an accepted booking on those dates.');
    }
    const blocks = await tx.select().from(unavailability).where(notOver(caregiverId, today));
    const same = blocks.find((b) => b.startDate === days.startDate && b.endDate === days.endDate);
    if (same) return same;
    if (blocks.length >= MAX_BLOCKS) {
      throw new Refusal('wrongState', `You can have at most ${MAX_BLOCKS} blocked periods.`);
    }
    return onlyRow(
      await tx
        .insert(unavailability)
        .values({ caregiverId, ...days })
        .returning(),
    );
  });
}

export function removeBlock(context: Context, caregiverId: string, id: string): Promise<void> {
  return changeCaregiver(context, caregiverId, async (tx) => {
    const removed = await tx
      .delete(unavailability)
      .where(and(eq(unavailability.caregiverId, caregiverId), eq(unavailability.id, id)))
      .returning();
    if (removed.length === 0) throw new Refusal('missing', 'Those blocked dates were not found.');
  });
}
