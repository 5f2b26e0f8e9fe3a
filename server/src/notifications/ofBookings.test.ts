import { DAY_MS } from '@nearpaw/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { takeTurn } from '../bookings/act';
import { decline } from '../bookings/actions';
import { runAllDue } from '../jobs';
import { JUNE_STAY, bookingPair } from '../testing/bookings';
import { TEST_NOW, serverForSuite, type Client } from '../testing/testServer';

const server = serverForSuite();
beforeEach(() => server.clock.set(TEST_NOW));

const STAY = 'Boarding for Dog 1, 10 – 13 Jun.';
const LONGER = { newStartAt: JUNE_STAY.startAt, newEndAt: '2027-06-14T08:00:00.000Z' };

/** What a person has been told since they were last asked, oldest first. */
async function news(person: Client): Promise<string[]> {
  const { items } = (await person.get('/notifications')).body;
  await person.post('/notifications/read', { all: true });
  return items
    .filter(({ readAt }: { readAt: string | null }) => !readAt)
    .map(({ kind, title, body }: Record<string, string>) => `${kind} | ${title} | ${body}`)
    .reverse();
}

/** Olive books Carl. */
async function pair() {
  const both = await bookingPair(server);
  await both.owner.patch('/me', { displayName: 'Olive' });
  await both.caregiver.patch('/me', { displayName: 'Carl' });
  const told = async () => ({
    owner: await news(both.owner),
    caregiver: await news(both.caregiver),
  });
  const at = async (state: 'request' | 'accepted', ...rest: [object?, string?]) => {
    const path = await both[state](...rest);
    await told();
    return path;
  };
  return { ...both, told, at };
}

const NOBODY = { owner: [], caregiver: [] };

describe('a request', () => {
  it('tells nobody as a draft or with a declined card, and the caregiver once when paid', async () => {
    const { owner, caregiver, draft, told } = await pair();
    const { id } = (await draft()).body;
    await owner.post(`/bookings/${id}/payment`, { paymentMethod: 'test_declined' });
    expect(await told()).toEqual(NOBODY);

    await owner.post(`/bookings/${id}/payment`, { paymentMethod: 'test_reply_lost' });
    await owner.post(`/bookings/${id}/payment`, { paymentMethod: 'test_reply_lost' });
    expect((await caregiver.get('/notifications')).body.items).toMatchObject([{ refId: id }]);
    expect(await told()).toEqual({
      owner: [],
      caregiver: [`booking_request | Olive sent you a request | ${STAY}`],
    });
  });

  it.each([
    ['accept', `booking_accepted | Carl accepted your request | ${STAY}`],
    [
      'decline',
      `booking_declined | Carl declined your request | ${STAY} Your card was not charged.`,
    ],
  ])('tells the owner once of two taps on %s', async (answer, words) => {
    const { caregiver, at, told } = await pair();
    const path = await at('request');
    await Promise.all([1, 2].map(() => caregiver.post(`${path}/${answer}`, {})));
    expect(await told()).toEqual({ owner: [words], caregiver: [] });
  });

  it('names the year of a stay that is not in this one', async () => {
    const { request, told } = await pair();
    await request({ startAt: '2028-03-10T09:00:00Z', endAt: '2028-03-13T09:00:00Z' });
    expect((await told()).caregiver).toEqual([expect.stringMatching(/, 10 – 13 Mar 2028\.$/)]);
  });

  it('tells both that it expired, though no job has run', async () => {
    const { caregiver, at, told } = await pair();
    await at('request');
    server.clock.set(new Date(+TEST_NOW + DAY_MS));
    expect((await caregiver.get('/me/unread')).body).toEqual({ notifications: 1, messages: 0 });
    expect(await told()).toEqual({
      owner: [
        `booking_expired | Your request to Carl expired | ${STAY} Your card was not charged.`,
      ],
      caregiver: [`booking_expired | Olive’s request expired | ${STAY}`],
    });
  });

  it('tells both why the capture failed', async () => {
    const { caregiver, at, told } = await pair();
    const path = await at('request', {}, 'test_capture_fails');
    await caregiver.post(`${path}/accept`, {});
    const why = (await caregiver.get(path)).body.timeline.at(-1).message;
    const body = `${STAY} ${why} The request was not accepted.`;
    expect(await told()).toEqual({
      owner: [`payment_failed | Your payment to Carl failed | ${body}`],
      caregiver: [`payment_failed | Olive’s payment failed | ${body}`],
    });
  });

  it('leaves no notification when its transaction rolls back', async () => {
    const { caregiver, at, told } = await pair();
    const id = (await at('request')).replace('/bookings/', '');
    const { database } = server.context;
    const failingCommit = Object.assign(Object.create(database.db), {
      transaction: (work: (tx: unknown) => Promise<unknown>) =>
        database.db.transaction((tx) => work(tx).then(() => tx.rollback())),
    });
    const context = { ...server.context, database: { ...database, db: failingCommit } };
    await expect(takeTurn(context, caregiver.id, id, decline)).rejects.toThrow('Rollback');
    expect(await told()).toEqual(NOBODY);
  });
});

it('announces each change to both parties’ sockets, but no draft', async () => {
  const { owner, caregiver, draft, request } = await pair();
  const [hers, his] = [await server.socket(owner), await server.socket(caregiver)];
  await owner.post(`/bookings/${(await draft()).body.id}/payment`, {
    paymentMethod: 'test_declined',
  });
  const bookingId = (await request()).replace('/bookings/', '');
  for (const socket of [hers, his]) {
    expect(await socket.next('booking.changed')).toMatchObject({ bookingId });
  }
  await his.next('notifications.changed');
  expect([...hers.frames, ...his.frames]).toEqual([]);
});

describe('a cancellation', () => {
  it.each([
    ['request', 'owner', 'caregiver', `Olive cancelled the request | ${STAY}`],
    ['accepted', 'owner', 'caregiver', `Olive cancelled the booking | ${STAY}`],
    [
      'accepted',
      'caregiver',
      'owner',
      `Carl cancelled the booking | ${STAY} You get a full refund.`,
    ],
  ] as const)('at %s by the %s tells the %s', async (state, by, other, words) => {
    const both = await pair();
    await both[by].post(`${await both.at(state)}/cancel`, {});
    expect(await both.told()).toEqual({ [by]: [], [other]: [`booking_cancelled | ${words}`] });
  });

  it('says nothing of the proposal that ends with it', async () => {
    const { owner, at, told } = await pair();
    const path = await at('accepted');
    await owner.post(`${path}/changes`, LONGER);
    await told();
    await owner.post(`${path}/cancel`, {});
    expect(await told()).toEqual({
      owner: [],
      caregiver: [expect.stringMatching(/^booking_canc/)],
    });
  });
});

describe('a change', () => {
  const KEPT = `${STAY} The booking stays as it was.`;

  it.each([
    [
      'caregiver',
      'accept',
      'owner',
      'Carl accepted your change | Boarding for Dog 1, 10 – 14 Jun.',
    ],
    ['caregiver', 'reject', 'owner', `Carl rejected your change | ${KEPT}`],
    ['owner', 'reject', 'caregiver', `Olive withdrew their change | ${KEPT}`],
  ] as const)('answered by the %s with %s tells the %s', async (by, answer, other, words) => {
    const both = await pair();
    const path = await both.at('accepted');
    const { id } = (await both.owner.post(`${path}/changes`, LONGER)).body;
    expect(await both.told()).toEqual({
      owner: [],
      caregiver: [
        `booking_changed | Olive proposed a change | ${STAY} Open it to see what would change.`,
      ],
    });
    await both[by].post(`${path}/changes/${id}/${answer}`, {});
    expect(await both.told()).toEqual({ [by]: [], [other]: [`booking_changed | ${words}`] });
  });

  it('tells both when it lapses at the start', async () => {
    const { caregiver, at, told } = await pair();
    await caregiver.post(`${await at('accepted')}/changes`, LONGER);
    await told();
    server.clock.set(new Date(JUNE_STAY.startAt));
    expect(await told()).toEqual({
      owner: [`booking_changed | A change to your booking with Carl lapsed | ${KEPT}`],
      caregiver: [`booking_changed | A change to your booking with Olive lapsed | ${KEPT}`],
    });
  });

  it('tells both why its extra charge failed', async () => {
    const { owner, caregiver, at, told } = await pair();
    const path = await at('accepted');
    const { id } = (await owner.post(`${path}/changes`, LONGER)).body;
    await told();
    const charge = async () => ({ ok: false as const, message: 'The card has expired.' });
    const { processor } = server.context;
    server.context.processor = { ...processor, charge };
    await caregiver.post(`${path}/changes/${id}/accept`, {});
    server.context.processor = processor;
    const body = `${STAY} The card has expired. The change was not made.`;
    expect(await told()).toEqual({
      owner: [`payment_failed | Your payment to Carl failed | ${body}`],
      caregiver: [`payment_failed | Olive’s payment failed | ${body}`],
    });
  });
});

it.each(['the caregiver', 'time'])('asks for a review when %s completes a stay', async (by) => {
  const { caregiver, at, told } = await pair();
  const path = await at('accepted');
  server.clock.set(new Date(+new Date(JUNE_STAY.endAt) + (by === 'time' ? DAY_MS : 0)));
  if (by !== 'time') await caregiver.post(`${path}/complete`, {});
  expect(await told()).toEqual({
    owner: [`review_prompt | How did it go with Carl? | ${STAY} Leave a review within 14 days.`],
    caregiver: [],
  });
});

it('names days on the caregiver’s clock, and nothing of an owner who has left', async () => {
  const { owner, caregiver, request } = await bookingPair(server, {}, 2);
  await request({ startAt: '2027-06-30T22:30:00Z', endAt: '2027-07-02T08:00:00Z' });
  await owner.post('/me/deletion', {});
  await runAllDue(server.context);
  expect(await news(caregiver)).toEqual([
    'booking_request | Former user sent you a request | Boarding, 1 – 2 Jul.',
    'booking_cancelled | Former user cancelled the request | Boarding, 1 – 2 Jul.',
  ]);
});
