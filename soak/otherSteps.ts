import type { ChatMessage, Page, Thread } from '@nearpaw/domain';
import sharp from 'sharp';
import { cancelUpcoming, findCaregiver, someStay } from './bookingSteps';
import type { Person, Step } from './person';

async function someThread(person: Person): Promise<Thread | undefined> {
  const { phone, dice, role } = person;
  if (role === 'caregiver') {
    return dice.shuffled((await phone.must<Page<Thread>>('GET', '/threads')).items)[0];
  }
  const userId = await findCaregiver(person);
  return userId ? (await phone.call<Thread>('POST', '/threads', { userId })).body : undefined;
}

export const chat: Step = async (person) => {
  const { phone, dice, journal } = person;
  const thread = await someThread(person);
  if (!thread) return;
  for (let left = dice.between(1, 3); left > 0; left -= 1) {
    const clientId = dice.uuid();
    const send = (): Promise<{ body?: ChatMessage }> =>
      phone.say(thread.id, `Sample message ${clientId}`, clientId);
    const { body: message } = await send();
    if (message) journal.messages.push({ ...message, recipientId: thread.other.id });
    // As after a restart of the app that came before the receipt was stored.
    if (message && dice.chance(0.2)) await send();
  }
  const [latest] = (await phone.must<Page<ChatMessage>>('GET', `/threads/${thread.id}/messages`))
    .items;
  if (latest) phone.markRead(thread.id, latest.id);
};

export const readNotifications: Step = async ({ phone }) => {
  const { items } = await phone.must<Page<{ id: string }>>('GET', '/notifications');
  const ids = items.map(({ id }) => id);
  if (ids.length > 0) await phone.must('POST', '/notifications/read', { ids });
};

export const addPhoto: Step = async ({ id: userId, phone, journal }) => {
  const create = { width: 800, height: 600, channels: 3, background: 'teal' } as const;
  const image = await sharp({ create }).jpeg().toBuffer();
  const { url } = await phone.must<{ url: string }>('POST', '/photos', image, 'photo');
  journal.photos.push({ userId, url });
};

export const moveBlockedDay: Step = async ({ phone, dice }) => {
  const { items } = await phone.must<Page<{ id: string }>>('GET', '/me/unavailability');
  for (const { id } of items) await phone.call('DELETE', `/me/unavailability/${id}`);
  const day = someStay(dice).endAt.slice(0, 10);
  await phone.call('POST', '/me/unavailability', { startDate: day, endDate: day });
};

export const leaveForGood: Step = async (person) => {
  await cancelUpcoming(person);
  const { status, unanswered } = await person.phone.call('POST', '/me/deletion', {}, 'deletion');
  if (status === 202 || (status === 401 && unanswered > 0)) {
    person.journal.deletedUserIds.push(person.id);
  }
};
