import { listingBody } from '../../server/src/testing/listingBody';
import { signedInSocket } from '../../server/src/testing/socketClient';
import type { Actor, Stage } from './stage';

const OFFERS = [
  { kind: 'boarding', priceCents: 2505, currency: 'EUR' },
  { kind: 'walk', priceCents: 1250, currency: 'EUR', petTypes: ['dog'], maxWeightKg: 20 },
];

const march = (day: number): string => new Date(Date.UTC(2027, 2, day, 9)).toISOString();

export interface Market {
  caregiver: Actor;
  threadId: string;
}

/** A message that has been read, and an answer that has not. Gives the thread's id. */
async function chat({ url }: Stage, owner: Actor, caregiver: Actor): Promise<string> {
  const { id: threadId } = await owner.post('/threads', { userId: caregiver.id });
  const asking = await signedInSocket(url, owner.token);
  const answering = await signedInSocket(url, caregiver.token);
  const { id: messageId } = await asking.say(threadId, 'A sample question? 🐕');
  answering.send({ type: 'message.read', threadId, messageId });
  await answering.say(threadId, 'A sample answer,\non two lines.');
  for (const { socket } of [asking, answering]) socket.close();
  return threadId;
}

/** An owner and a caregiver who, by the end, have a booking in every state. */
export async function playSampleMarket(stage: Stage): Promise<Market> {
  await stage.setClock(march(1));
  const caregiver = await stage.actor('Sample caregiver', ['caregiver', 'owner']);
  await (await fetch((await caregiver.post('/me/payouts/link', {})).url)).text();
  const photoUrls = [await stage.photoBy(caregiver, 'teal')];
  const listing = listingBody({ offers: OFFERS, photoUrls });
  const { offers } = await caregiver.put('/me/caregiver', listing);
  const offerOf = (kind: string): string =>
    offers.find((offer: { kind: string }) => offer.kind === kind).id;
  await caregiver.post('/me/unavailability', { startDate: '2027-07-01', endDate: '2027-07-14' });

  const owner = await stage.actor('Sample owner Zoë 🐾', ['owner']);
  const careNotes = "Sample notes: “feed at six”.\nDon't \\ overfeed.";
  const photoUrl = await stage.photoBy(owner, 'tan');
  const rex = { name: 'Rex', type: 'dog', weightKg: 12.5, careNotes, photoUrl };
  const dog = await owner.post('/pets', rex);
  await owner.post('/pets', { name: 'ミケ', type: 'cat', weightKg: 4, birthYear: 2021 });

  async function draft(from: number, to: number, kind = 'boarding'): Promise<string> {
    const stay = { startAt: march(from), endAt: march(to), note: 'A sample note.' };
    const request = { serviceOfferId: offerOf(kind), petIds: [dog.id], ...stay };
    return `/bookings/${(await owner.post('/bookings', request)).id}`;
  }
  async function requested(from: number, to: number, kind?: string): Promise<string> {
    const path = await draft(from, to, kind);
    await owner.post(`${path}/payment`, { paymentMethod: 'test_ok' });
    return path;
  }
  async function accepted(from: number, to: number, kind?: string): Promise<string> {
    const path = await requested(from, to, kind);
    await caregiver.post(`${path}/accept`, {});
    return path;
  }
  async function propose(path: string, from: number, to: number): Promise<string> {
    const change = { newStartAt: march(from), newEndAt: march(to) };
    return `${path}/changes/${(await owner.post(`${path}/changes`, change)).id}`;
  }

  await owner.post(`${await accepted(2, 3)}/cancel`, {});
  await caregiver.post(`${await accepted(20, 22)}/cancel`, {});
  await caregiver.post(`${await requested(20, 22)}/decline`, {});
  await requested(20, 22);
  const completed = await accepted(4, 6, 'walk');
  await accepted(9, 12);
  await caregiver.post(`${await propose(await accepted(15, 16), 15, 18)}/accept`, {});

  await stage.setClock(march(10));
  await owner.post(`${completed}/review`, { rating: 4, text: 'A sample review.' });
  await propose(await accepted(27, 30), 27, 29);
  await requested(22, 24);
  await draft(24, 25);

  const threadId = await chat(stage, owner, caregiver);
  await owner.patch('/me', { avatarUrl: await stage.photoBy(owner, 'plum') });
  await owner.post('/me/push-tokens', { token: 'sample-device' });
  await owner.patch('/me/notification-toggles', { reviewReminders: false });
  await owner.post('/notifications/read', { refId: completed.split('/').pop() });
  return { caregiver, threadId };
}
