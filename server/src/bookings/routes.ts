import {
  bookingInput,
  bookingReply,
  bookingSummaryReply,
  bookingsQuery,
  cancelInput,
  changeInput,
  changeReply,
  draftReply,
  idField,
  idParams,
  pageOf,
  paymentInput,
  reviewInput,
  type Booking,
} from '@nearpaw/domain';
import type { Caller } from '../accounts/sessions';
import type { Routes } from '../http/routes';
import { takeTurn, type Turn } from './act';
import { accept, cancel, complete, decline, pay } from './actions';
import { acceptChange, proposeChange, rejectChange } from './changes';
import { createDraft, isAlreadyAsked } from './draft';
import { listBookings } from './list';
import { readBooking } from './present';
import { review } from './review';

const oneBooking = { params: idParams, response: { 200: bookingReply } };

const PLAIN_ACTIONS = [
  ['accept', accept, 'Accept a request, which captures its payment'],
  ['decline', decline, 'Decline a request, which releases its hold'],
  ['complete', complete, 'Mark a booking complete, which pays the caregiver'],
] as const;

const CHANGE_ANSWERS = [
  ['accept', acceptChange, 'Accept a change, which charges or refunds the difference'],
  ['reject', rejectChange, 'Reject a change, or withdraw my own'],
] as const;

export const bookingRoutes: Routes = (api, context) => {
  async function act(
    { caller, params }: { caller: Caller; params: { id: string } },
    work: (turn: Turn) => Promise<void>,
  ): Promise<Booking> {
    await takeTurn(context, caller.userId, params.id, work);
    return readBooking(context, caller.userId, params.id);
  }

  api.post(
    '/bookings',
    { schema: { summary: 'Price a draft', body: bookingInput, response: { 201: draftReply } } },
    async ({ caller: { userId }, body }, reply) => {
      const id = await createDraft(context, userId, body);
      const draft = await readBooking(context, userId, id);
      const alreadyAsked = await isAlreadyAsked(context.database.db, draft);
      return reply.code(201).send({ ...draft, alreadyAsked });
    },
  );

  api.get(
    '/bookings',
    {
      schema: {
        summary: 'My bookings',
        querystring: bookingsQuery,
        response: { 200: pageOf(bookingSummaryReply) },
      },
    },
    ({ caller, query }) => listBookings(context, caller.userId, query),
  );

  api.get(
    '/bookings/:id',
    { schema: { summary: 'A booking, with its timeline and my actions', ...oneBooking } },
    ({ caller, params }) => readBooking(context, caller.userId, params.id),
  );

  api.post(
    '/bookings/:id/payment',
    {
      schema: {
        summary: 'Authorise the card, which makes the draft a request. Safe to repeat',
        body: paymentInput,
        ...oneBooking,
      },
    },
    (request) => act(request, (turn) => pay(turn, request.body.paymentMethod)),
  );

  for (const [name, work, summary] of PLAIN_ACTIONS) {
    api.post(`/bookings/:id/${name}`, { schema: { summary, ...oneBooking } }, (request) =>
      act(request, work),
    );
  }

  api.post(
    '/bookings/:id/cancel',
    { schema: { summary: 'Cancel, with any refund', body: cancelInput.nullish(), ...oneBooking } },
    (request) => act(request, (turn) => cancel(turn, request.body?.expectedRefundCents)),
  );

  api.post(
    '/bookings/:id/changes',
    {
      schema: {
        summary: 'Propose new times',
        params: idParams,
        body: changeInput,
        response: { 201: changeReply },
      },
    },
    async ({ caller: { userId }, params, body }, reply) => {
      const proposal = await takeTurn(context, userId, params.id, (turn) =>
        proposeChange(turn, userId, body),
      );
      return reply.code(201).send(proposal);
    },
  );

  for (const [name, work, summary] of CHANGE_ANSWERS) {
    api.post(
      `/bookings/:id/changes/:changeId/${name}`,
      { schema: { summary, ...oneBooking, params: idParams.extend({ changeId: idField }) } },
      (request) => act(request, (turn) => work(turn, request.params.changeId)),
    );
  }

  api.post(
    '/bookings/:id/review',
    { schema: { summary: 'Review a completed booking', body: reviewInput, ...oneBooking } },
    (request) => act(request, (turn) => review(turn, request.body)),
  );
};
