import { DAY_MS, HOUR_MS, STAND_IN_METHODS } from '@nearpaw/domain';
import type { Booking, BookingSummary, BookingTab, Page } from '@nearpaw/domain';
import type { Dice } from '../server/src/stand-in/dice';
import { BERLIN } from '../server/src/testing/listingBody';
import type { Work } from './fleet';
import type { Attempt } from './journal';
import type { Person, Step } from './person';

/** Few dates, so that requests compete. Cancelling one that starts on day 0 or 1 is late. */
export function someStay(dice: Dice): { startAt: string; endAt: string } {
  const day = dice.chance(0.3) ? dice.between(0, 1) : dice.between(2, 24);
  const start = Date.now() + 6 * HOUR_MS + day * DAY_MS;
  const end = start + dice.between(1, 3) * DAY_MS + 2 * HOUR_MS;
  return { startAt: new Date(start).toISOString(), endAt: new Date(end).toISOString() };
}

export async function findCaregiver(
  { phone, dice }: Person,
  filters: Record<string, string> = {},
): Promise<string | undefined> {
  const query = new URLSearchParams({ lat: `${BERLIN.lat}`, lng: `${BERLIN.lng}`, ...filters });
  const { items } = await phone.must<Page<{ id: string }>>('GET', `/caregivers/search?${query}`);
  return dice.shuffled(items)[0]?.id;
}

interface Move {
  event: Attempt['event'];
  path: string;
  work: Work;
  body?: object;
}

async function move(
  { phone, journal }: Person,
  bookingId: string,
  { event, path, work, body = {} }: Move,
): Promise<void> {
  const address = `/bookings/${bookingId}/${path}`;
  const reply = await phone.call<Partial<Booking>>('POST', address, body, work);
  // The app makes a new draft after a refused payment, so that answer must hold for every try.
  const open = event === 'requested' ? 0 : reply.unanswered;
  const attempt: Attempt = { bookingId, event, outcome: 'unanswered' };
  journal.attempts.push(...Array<Attempt>(open).fill(attempt));
  if (reply.body) journal.attempts.push({ ...attempt, outcome: 'acknowledged' });
  if (reply.body?.timeline)
    journal.sightings.push({ id: bookingId, timeline: reply.body.timeline });
}

export const request: Step = async (owner) => {
  const { phone, dice, petIds } = owner;
  const stay = someStay(dice);
  const caregiverId = await findCaregiver(owner, { pet: 'dog:6', ...stay });
  if (!caregiverId) return;
  const profile = await phone.call<{ offers: { id: string }[] }>(
    'GET',
    `/caregivers/${caregiverId}`,
  );
  if (!profile.body) return;
  const draft = await phone.call<Booking>('POST', '/bookings', {
    serviceOfferId: dice.pick(profile.body.offers).id,
    petIds: petIds.slice(dice.between(0, 1)),
    ...stay,
  });
  if (!draft.body) return;
  const body = { paymentMethod: dice.pick([...STAND_IN_METHODS, 'test_ok', 'test_reply_lost']) };
  await move(owner, draft.body.id, { event: 'requested', path: 'payment', work: 'payment', body });
};

const listed = async ({ phone }: Person, tab: BookingTab): Promise<BookingSummary[]> =>
  (await phone.must<Page<BookingSummary>>('GET', `/bookings?tab=${tab}`)).items;

const CANCEL: Move = { event: 'cancelled', path: 'cancel', work: 'release or refund' };

/** What this person may do with a booking, each as many times as it should be likely. */
function movesFor({ actions, pendingChange }: BookingSummary, dice: Dice): Move[] {
  const { startAt: newStartAt, endAt: newEndAt } = someStay(dice);
  const thrice = (one: Move): Move[] => [one, one, one];
  const change = `changes/${pendingChange?.id}`;
  const work = 'change';
  return actions.flatMap((action): Move[] => {
    switch (action) {
      case 'accept':
        return thrice({ event: 'accepted', path: 'accept', work: 'accept' });
      case 'decline':
        return [{ ...CANCEL, event: 'declined', path: 'decline' }];
      case 'cancel':
        return [CANCEL];
      case 'propose_change': {
        const body = { newStartAt, newEndAt, visits: dice.between(1, 6) };
        return thrice({ event: 'change_proposed', path: 'changes', work, body });
      }
      case 'accept_change':
        return thrice({ event: 'change_accepted', path: `${change}/accept`, work });
      case 'reject_change':
        return [{ event: 'change_rejected', path: `${change}/reject`, work }];
      case 'withdraw_change':
        return [{ event: 'change_withdrawn', path: `${change}/reject`, work }];
      default:
        return [];
    }
  });
}

/** Acts on several of a tab's bookings at the same moment, which sets both servers racing. */
export const actOn =
  (tab: BookingTab, atOnce: number): Step =>
  async (person) => {
    const { dice } = person;
    const some = dice.shuffled(await listed(person, tab)).slice(0, atOnce);
    await Promise.all(some.map((one) => move(person, one.id, dice.pick(movesFor(one, dice)))));
  };

export const cancelUpcoming: Step = async (person) => {
  for (const { id } of await listed(person, 'upcoming')) await move(person, id, CANCEL);
};
