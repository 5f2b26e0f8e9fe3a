import { cancellationShares } from '@nearpaw/domain';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { roleIn, type BookingRow } from '../bookings/state';
import type { Context } from '../context';
import { bookings, ledger, paymentCalls } from '../db/schema';
import { addUp, type OurBooks } from './ledger';
import type { ProcessorBooks } from './processor';

const BATCH_SIZE = 200;

type Auditor = Pick<Context, 'database' | 'processor'>;

export interface Finding {
  bookingId: string;
  /** A call has no answer yet, so the processor may be ahead of us. */
  unsettled: boolean;
  faults: string[];
}

/** The two shares as the booking's own terms give them, without looking at the ledger. */
function sharesByTerms(booking: BookingRow): Pick<OurBooks, 'caregiverCents' | 'platformCents'> {
  if (!booking.timeline.some(({ event }) => event === 'accepted')) {
    return { caregiverCents: 0, platformCents: 0 };
  }
  return booking.cancelledBy
    ? cancellationShares(booking, roleIn(booking, booking.cancelledBy), booking.statusAt)
    : { caregiverCents: booking.subtotalCents, platformCents: booking.feeCents };
}

/** `theirs` is left out while a call is unsettled. */
function faultsOf(booking: BookingRow, ours: OurBooks, theirs?: ProcessorBooks): string[] {
  const { caregiverCents, platformCents } = sharesByTerms(booking);
  const isOver = booking.status === 'completed' || booking.status === 'cancelled';
  const checks: [what: string, ours: number, expected: number][] = [
    ['captured', ours.capturedCents, ours.refundedCents + caregiverCents + platformCents],
    ['caregiver’s share', ours.caregiverCents, caregiverCents],
    ['platform’s share', ours.platformCents, platformCents],
  ];
  if (theirs) {
    checks.push(
      ['held', ours.heldCents, booking.status === 'requested' ? booking.totalCents : 0],
      ['refund still due', ours.refundDueCents, 0],
      ['paid out', ours.paidOutCents, isOver ? caregiverCents : 0],
      ['held, against the processor', ours.heldCents, theirs.heldCents],
      ['captured, against the processor', ours.capturedCents, theirs.capturedCents],
      ['refunded, against the processor', ours.refundedCents, theirs.refundedCents],
      ['paid out, against the processor', ours.paidOutCents, theirs.paidOutCents],
    );
  }
  return checks.flatMap(([what, found, expected]) =>
    found === expected ? [] : `${what}: ${found} in the ledger, ${expected} expected`,
  );
}

async function auditBatch({ database, processor }: Auditor, where?: SQL): Promise<Finding[]> {
  const { batch, ids, rows, pending } = await database.db.transaction(
    async (tx) => {
      const batch = await tx
        .select()
        .from(bookings)
        .where(where)
        .orderBy(bookings.id)
        .limit(BATCH_SIZE);
      const ids = batch.map(({ id }) => id);
      const rows = await tx.select().from(ledger).where(inArray(ledger.bookingId, ids));
      const pending = await tx
        .select()
        .from(paymentCalls)
        .where(and(inArray(paymentCalls.bookingId, ids), eq(paymentCalls.status, 'pending')));
      return { batch, ids, rows, pending };
    },
    { isolationLevel: 'repeatable read' },
  );
  const theirs = await processor.books(ids);
  return batch.map((booking, index) => {
    const isOwn = ({ bookingId }: { bookingId: string }): boolean => bookingId === booking.id;
    const unsettled = pending.some(isOwn);
    const ours = addUp(rows.filter(isOwn));
    const faults = faultsOf(booking, ours, unsettled ? undefined : theirs[index]);
    return { bookingId: booking.id, unsettled, faults };
  });
}

/** Holds every booking's ledger against its terms and against the processor's own books. */
export async function* auditBooks(auditor: Auditor): AsyncGenerator<Finding> {
  let last: string | undefined;
  do {
    const batch = await auditBatch(auditor, last ? gt(bookings.id, last) : undefined);
    for (const finding of batch) {
      // On a live server, money may have moved between reading our books and theirs.
      if (finding.faults.length === 0) yield finding;
      else yield* await auditBatch(auditor, eq(bookings.id, finding.bookingId));
    }
    last = batch[BATCH_SIZE - 1]?.bookingId;
  } while (last);
}
