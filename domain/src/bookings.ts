import { z } from 'zod';
import { roleField } from './accounts';
import { BOOKING_ACTIONS, BOOKING_STATUSES } from './bookingStates';
import { idField, instantField, pageQuery, textField, wholeNumberField } from './fields';
import { MAX_HOUSEHOLD, petKindField } from './pets';
import { quoteReply } from './pricing';
import { PRICE_UNITS, serviceKindField } from './services';
import { visitsField } from './stay';

export const bookingInput = z.object({
  serviceOfferId: idField,
  petIds: z
    .array(idField, 'Choose at least one pet.')
    .min(1, 'Choose at least one pet.')
    .max(MAX_HOUSEHOLD, `A booking takes at most ${MAX_HOUSEHOLD} pets.`)
    .refine((ids) => new Set(ids).size === ids.length, 'The same pet is listed twice.'),
  startAt: instantField,
  endAt: instantField,
  /** For per-visit services; one a day if left out. */
  visits: visitsField.nullish(),
  note: textField('The note', 1000).default(''),
});
export type BookingInput = z.output<typeof bookingInput>;

export const paymentInput = z.object({
  /** A token from the processor. A run of digits would be a card number, which we never take. */
  paymentMethod: z
    .string('Choose a payment method.')
    .regex(/^[a-z][\w-]{0,199}$/i, 'Send the processor’s token for the card, never its number.'),
});

export const cancelInput = z.object({
  /** The refund that the user was shown. If it no longer holds, nothing is cancelled. */
  expectedRefundCents: z.int().min(0).optional(),
});

export const changeInput = z.object({
  newStartAt: instantField,
  newEndAt: instantField,
  /** For per-visit services; unchanged if left out. */
  visits: visitsField.nullish(),
});
export type ChangeInput = z.output<typeof changeInput>;

export const reviewInput = z.object({
  rating: wholeNumberField('The rating', 1, 5),
  text: textField('The review', 1000).default(''),
});
export type ReviewInput = z.output<typeof reviewInput>;

export const BOOKING_TABS = ['upcoming', 'requests', 'past'] as const;
export type BookingTab = (typeof BOOKING_TABS)[number];

export const bookingsQuery = pageQuery.extend({
  role: roleField.optional(),
  tab: z.enum(BOOKING_TABS, 'The tab must be upcoming, requests or past.').optional(),
});
export type BookingsQuery = z.output<typeof bookingsQuery>;

export const changeReply = z.object({
  id: z.string(),
  bookingId: z.string(),
  proposedBy: z.string(),
  newStartAt: z.string(),
  newEndAt: z.string(),
  newUnits: z.number(),
  newSubtotalCents: z.number(),
  newTotalCents: z.number(),
  status: z.enum(['pending', 'accepted', 'rejected']),
});
export type ChangeProposal = z.output<typeof changeReply>;

export const timelineEntryReply = z.object({
  /** The status that was entered, or something that happened within one. */
  event: z.enum([
    ...BOOKING_STATUSES,
    'change_proposed',
    'change_accepted',
    'change_rejected',
    'change_withdrawn',
    'change_lapsed',
    'payment_failed',
    'reviewed',
  ]),
  /** The booking's status afterwards. */
  status: z.enum(BOOKING_STATUSES),
  at: z.string(),
  /** Null when time alone did it. */
  by: roleField.nullable(),
  /** Why a payment failed. */
  message: z.string().optional(),
});
export type TimelineEntry = z.output<typeof timelineEntryReply>;

/** A pet as it was when the booking was made. */
const bookedPetReply = z.object({
  id: z.string(),
  name: z.string(),
  type: petKindField,
  weightKg: z.number(),
  birthYear: z.number().nullable(),
  /** Missing in bookings that were made before pets had photos. */
  photoUrl: z.string().nullish(),
});
export type BookedPet = z.output<typeof bookedPetReply>;

export const partyReply = z.object({
  id: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  sample: z.boolean(),
  /** Has deleted their account, so can't be messaged. */
  former: z.boolean(),
});
export type Party = z.output<typeof partyReply>;

/** A booking in a list. */
export const bookingSummaryReply = quoteReply.extend({
  id: z.string(),
  ownerId: z.string(),
  caregiverId: z.string(),
  /** The caller's side of this booking. */
  role: roleField,
  /** The person on the other side. */
  other: partyReply,
  serviceOfferId: z.string(),
  service: serviceKindField,
  unit: z.enum(PRICE_UNITS),
  priceCents: z.number(),
  petIds: z.array(z.string()),
  pets: z.array(bookedPetReply),
  startAt: z.string(),
  endAt: z.string(),
  /** The caregiver's zone, in which the times are entered, shown and counted. */
  timeZone: z.string(),
  status: z.enum(BOOKING_STATUSES),
  /** When time alone will move it on: a request expires, a stay starts or completes. */
  dueAt: z.string().nullable(),
  note: z.string(),
  paymentIntentId: z.string().nullable(),
  cancelledBy: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
  pendingChange: changeReply.nullable(),
  /** The last thing to happen was that a capture or an extra charge failed. */
  paymentFailed: z.boolean(),
  /** What the caller may do now. */
  actions: z.array(z.enum(BOOKING_ACTIONS)),
});
export type BookingSummary = z.output<typeof bookingSummaryReply>;

export const bookingReply = bookingSummaryReply.extend({
  timeline: z.array(timelineEntryReply),
  /** Current notes by pet id, while the booking is open. */
  careNotes: z.record(z.string(), z.string()),
  /** From the ledger. `refundedCents` includes a refund that is still on its way. */
  money: z.object({
    heldCents: z.number(),
    capturedCents: z.number(),
    refundedCents: z.number(),
    caregiverCents: z.number(),
  }),
  /** What the owner gets back, or has released, if the caller cancels now. */
  cancelRefundCents: z.number().nullable(),
  review: z.object({ rating: z.number(), text: z.string() }).nullable(),
});
export type Booking = z.output<typeof bookingReply>;

export const draftReply = bookingReply.extend({
  /** The owner has an open request to this caregiver for some of the same time. */
  alreadyAsked: z.boolean(),
});
