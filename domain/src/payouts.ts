import { z } from 'zod';
import { pageOf } from './fields';
import { serviceKindField } from './services';

export const earningReply = z.object({
  bookingId: z.string(),
  service: serviceKindField,
  ownerName: z.string(),
  /** A completed booking, or the kept half of a late cancellation. */
  reason: z.enum(['completed', 'late_cancellation']),
  amountCents: z.number(),
  currency: z.string(),
  status: z.enum(['pending', 'paid']),
  earnedAt: z.string(),
});
export type Earning = z.output<typeof earningReply>;

export const payoutsReply = pageOf(earningReply).extend({
  payoutReady: z.boolean(),
  /** One for each currency that the caregiver has earned in. */
  totals: z.array(
    z.object({ currency: z.string(), paidCents: z.number(), pendingCents: z.number() }),
  ),
});
export type Payouts = z.output<typeof payoutsReply>;

export const payoutLinkReply = z.object({ url: z.string() });

/** The stand-in processor's payment methods. A real one's tokens come from its own card form. */
export const STAND_IN_METHODS = [
  'test_ok',
  'test_declined',
  'test_capture_fails',
  'test_reply_lost',
] as const;
export type StandInMethod = (typeof STAND_IN_METHODS)[number];
