import { DAY_MS, HOUR_MS } from '@nearpaw/domain';
import { bookingPair } from '../../testing/bookings';
import { newPhoto, plainImage } from '../../testing/photos';
import type { TestServer } from '../../testing/testServer';

/** Begins every text that only the two people of a scene may see. */
export const PRIVATE = 'Private';

export type Scene = Awaited<ReturnType<typeof setScene>>;

/** An owner and a caregiver with one of everything, and a booking for each step. Moves the clock. */
export async function setScene(server: TestServer) {
  const pair = await bookingPair(server);
  const { owner, caregiver } = pair;
  const began = +server.clock.now();
  const at = (ms: number): string => new Date(began + ms).toISOString();
  const stay = (day: number) => ({
    startAt: at(day * DAY_MS + 3 * HOUR_MS),
    endAt: at((day + 2) * DAY_MS),
    note: `${PRIVATE} note`,
  });
  const idIn = (path: string): string => path.replace('/bookings/', '');
  const requested = async (day: number) => idIn(await pair.request(stay(day)));
  const accepted = async (day: number) => idIn(await pair.accepted(stay(day)));
  const change = (day: number) => ({
    newStartAt: stay(day).startAt,
    newEndAt: at((day + 3) * DAY_MS),
  });
  async function proposed(day: number): Promise<{ id: string; changeId: string }> {
    const id = await accepted(day);
    return { id, changeId: (await owner.post(`/bookings/${id}/changes`, change(day))).body.id };
  }

  await owner.patch('/me', { displayName: `${PRIVATE} name`, city: `${PRIVATE} city` });
  await owner.post('/me/push-tokens', { token: `${PRIVATE} ${owner.id}` });
  const pet = { name: PRIVATE, type: 'cat', weightKg: 4, careNotes: `${PRIVATE} notes` };
  const day = at(90 * DAY_MS).slice(0, 10);
  const blockedDays = { startDate: day, endDate: day };

  const completed = await accepted(0);
  server.clock.set(new Date(began + 4 * HOUR_MS));
  await caregiver.post(`/bookings/${completed}/complete`, {});
  const inProgress = idIn(await pair.accepted({ ...stay(0), startAt: at(7 * HOUR_MS) }));
  server.clock.set(new Date(began + 8 * HOUR_MS));

  const threadId: string = (await owner.post('/threads', { userId: caregiver.id })).body.id;
  const live = await server.socket(owner);
  const message = await live.say(threadId, `${PRIVATE} message`);
  live.socket.close();

  return {
    owner,
    caregiver,
    now: server.clock.now().toISOString(),
    image: await plainImage().jpeg().toBuffer(),
    stay,
    change,
    pet,
    blockedDays,
    photos: { owner: await newPhoto(server, owner), caregiver: await newPhoto(server, caregiver) },
    changes: { toAccept: await proposed(10), toReject: await proposed(15) },
    ids: {
      completed,
      inProgress,
      threadId,
      message: message.id,
      accepted: await accepted(20),
      toCancel: await accepted(25),
      toAccept: await requested(30),
      toDecline: await requested(35),
      draft: (await pair.draft(stay(40))).body.id as string,
      pet: (await owner.post('/pets', pet)).body.id as string,
      block: (await caregiver.post('/me/unavailability', blockedDays)).body.id as string,
      notification: (await owner.get('/notifications')).body.items[0].id as string,
      payoutAccount: (await caregiver.post('/me/payouts/link')).body.url.split('/').pop() as string,
    },
  };
}
