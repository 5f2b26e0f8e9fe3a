import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ChatMessage, InboxItem } from '@nearpaw/domain';
import { appStore } from '@/redux/appStore';
import { signedOut } from '@/redux/session';
import { standInPushGateway } from '@/stand-in/pushGateway';
import {
  airplaneMode,
  fill,
  newCaregiver,
  newPerson,
  openApp,
  tap,
  writeAs,
  type Person,
} from '@/testing';
import { setSocketLink } from '@/testing/fakes/socket';

/** Far from where other tests search. */
const HOBART = { lat: -42.88, lng: 147.33, areaLabel: 'Hobart' };

afterEach(() => focusManager.setFocused(undefined));

async function pair() {
  const owner = await newPerson();
  const caregiver = await newCaregiver({ displayName: 'Sample caregiver' }, HOBART);
  const { id: threadId } = await owner.call('POST', '/threads', { userId: caregiver.id });

  const write = (author: Person, texts: string[]) => writeAs(author, threadId, texts);
  const onServer = async () =>
    (await owner.call('GET', `/threads/${threadId}/messages`)).items
      .map(({ text }: ChatMessage) => text)
      .reverse();
  const unread = async () => (await owner.call('GET', `/threads/${threadId}`)).unreadCount;

  await write(owner, ['Hello']);
  const open = () => openApp({ as: owner, link: `chat/${threadId}` });
  return { owner, caregiver, threadId, write, onServer, unread, open };
}

/** The pause lets the app's last save reach storage before the next launch reads it. */
async function quit() {
  screen.unmount();
  await new Promise((done) => setTimeout(done));
}

async function say(text: string) {
  await fill('Your message', text);
  await tap('Send');
}

/** Oldest first, whether or not the list has drawn them yet. */
const inThread = () =>
  screen
    .getByTestId('messages')
    .props.data.map(({ text }: { text: string }) => text)
    .reverse();

/** Compares numbers: describing elements for each failed try would starve the socket. */
const sending = (count: number) =>
  waitFor(() => expect(screen.queryAllByText('Sending…').length).toBe(count));

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

it('queues A, B and C offline, and after a restart sends them once each, in order', async () => {
  const { onServer, open } = await pair();
  open();
  await screen.findByText('Hello');
  airplaneMode(true);
  for (const text of 'ABC') await say(text);
  await sending(3);

  await quit();
  open();
  await sending(3);
  await screen.findByText('Hello');
  await say('D');
  expect(await onServer()).toEqual(['Hello']);

  airplaneMode(false);
  await sending(0);
  await waitFor(() => expect(inThread()).toEqual(['Hello', 'A', 'B', 'C', 'D']));
  expect(await onServer()).toEqual(['Hello', 'A', 'B', 'C', 'D']);
  await waitFor(() => expect(appStore.getState().outbox).toEqual([]));
});

it('sends a message once when its receipt is lost, and the same words again as a new one', async () => {
  const { onServer, open } = await pair();
  open();
  await say('Connected');
  await sending(0);
  setSocketLink('deaf');
  await say('Yes');
  await say('Yes');
  await waitFor(async () => expect(await onServer()).toContain('Yes'));
  setSocketLink('down');
  setSocketLink('up');
  await sending(0);
  expect(await onServer()).toEqual(['Hello', 'Connected', 'Yes', 'Yes']);
  expect(inThread()).toEqual(await onServer());
});

it.each([3, 130])('has no gap after missing %i messages', async (count) => {
  const { caregiver, write, unread, open } = await pair();
  open();
  await screen.findByText('Hello');
  airplaneMode(true);
  const missed = Array.from({ length: count }, (_, n) => `Missed ${n}`);
  await write(caregiver, missed);
  airplaneMode(false);
  await screen.findByText(missed.at(-1)!);
  await waitFor(() => {
    fireEvent(screen.getByTestId('messages'), 'endReached');
    expect(inThread()).toEqual(['Hello', ...missed]);
  });
  await waitFor(async () => expect(await unread()).toBe(0));
});

it('keeps no gap in a closed thread that missed a message', async () => {
  const { caregiver, write, open } = await pair();
  open();
  await screen.findByText('Hello');
  await tap('Back');
  await tap('Chat', 'tab');
  airplaneMode(true);
  await write(caregiver, ['Missed']);
  airplaneMode(false);
  await screen.findByText('Missed');
  await write(caregiver, ['Live']);
  await screen.findByText('Live');
  await waitFor(async () => expect(await stored()).toMatch(/Live.*Missed.*Hello/));
  airplaneMode(true);
  await tap(/Sample caregiver, .*Live$/);
  await waitFor(() => expect(inThread()).toEqual(['Hello', 'Missed', 'Live']));
});

it('counts unread messages, and reads them only in view and in the foreground', async () => {
  const { owner, caregiver, write, unread } = await pair();
  openApp({ as: owner, link: 'chat' });
  await screen.findByText('You: Hello');
  await write(caregiver, ['One', 'Two']);
  await screen.findByRole('tab', { name: 'Chat, 2 new' });
  await tap(/^2 unread, Sample caregiver, .*Two$/);
  await waitFor(async () => expect(await unread()).toBe(0));

  focusManager.setFocused(false);
  await write(caregiver, ['Three']);
  await screen.findByLabelText(/^Sample caregiver: Three/);
  // Frames are answered in order, so a read mark would have come before this receipt.
  await say('Still here');
  await sending(0);
  expect(await unread()).toBe(1);
  focusManager.setFocused(true);
  await waitFor(async () => expect(await unread()).toBe(0));
});

it('keeps a refused message with the reason, over a restart, until it is removed', async () => {
  const { caregiver, open } = await pair();
  open();
  await screen.findByText('Hello');
  airplaneMode(true);
  await say('Too late');
  await caregiver.call('POST', '/me/deletion', {});
  airplaneMode(false);
  await screen.findByText('Not sent');
  await screen.findByText(/so you can’t write to them/);

  await quit();
  open();
  await screen.findByRole('heading', { name: 'Former user' });
  await screen.findByText('This person has deleted their account.');
  await screen.findByText('Too late');
  expect(screen.queryByLabelText('Your message')).toBeNull();
  await tap('Remove');
  await waitFor(async () => expect(await stored()).not.toContain('Too late'));
  expect(screen.queryByText('Too late')).toBeNull();
});

it('drops the name and words of someone who deletes their account, while the thread is open', async () => {
  const { caregiver, write, open } = await pair();
  await write(caregiver, ['I live at number 5']);
  open();
  await say('Connected');
  await sending(0);
  await screen.findByText('I live at number 5');
  await caregiver.call('POST', '/me/deletion', {});
  await screen.findByRole('heading', { name: 'Former user' });
  await waitFor(() => expect(inThread()).toEqual(['Hello', 'Connected']));
  await tap('Back');
  await tap('Chat', 'tab');
  await screen.findByRole('button', { name: /^Former user, .*You: Connected/ });
});

it('shows no banner for the thread in view, and one for any other', async () => {
  const listening = jest.spyOn(standInPushGateway, 'onMessage');
  const { threadId, open } = await pair();
  open();
  await screen.findByText('Hello');
  const [deliver] = listening.mock.lastCall!;
  listening.mockRestore();
  const push = (refId: string, title: string) =>
    act(() => deliver({ id: title, kind: 'message', refId, title, body: 'Hi' } as InboxItem));

  push(threadId, 'From here');
  expect(screen.queryByText('From here')).toBeNull();
  push(randomUUID(), 'From elsewhere');
  expect(screen.getByText('From elsewhere')).toBeOnTheScreen();
});

it('opens a known thread from a profile offline, and forgets the queue at sign-out', async () => {
  const { owner, caregiver } = await pair();
  openApp({ as: owner, link: 'chat' });
  await screen.findByText('You: Hello');
  await quit();
  openApp({ as: owner, link: `caregivers/${caregiver.id}` });
  await screen.findByRole('button', { name: 'Message' });
  await quit();

  airplaneMode(true);
  openApp({ as: owner, link: `caregivers/${caregiver.id}` });
  await tap('Message');
  await say('A secret');
  await waitFor(async () => expect(await stored()).toContain('A secret'));
  act(() => void appStore.dispatch(signedOut()));
  await waitFor(async () => expect(await stored()).not.toContain('A secret'));
  expect(appStore.getState().outbox).toEqual([]);
});

it('explains the length limit, and asks before typed words are lost', async () => {
  const { open } = await pair();
  open();
  await fill('Your message', '🐕'.repeat(2001));
  await screen.findByText('A message can have at most 2000 characters.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await tap('Back');
  await tap('Keep editing');
  await say('🐕'.repeat(2000));
  await sending(0);
  expect(inThread()).toEqual(['Hello', '🐕'.repeat(2000)]);
});
