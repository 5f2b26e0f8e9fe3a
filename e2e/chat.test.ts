import { randomUUID } from 'node:crypto';
import type { BrowserContext, Page, WebSocketRoute } from 'playwright';
import { signedInSocket } from '../server/src/testing/socketClient';
import { demoForSuite, expect, test, type Person } from './harness';

const demo = demoForSuite();

const sendBox = (page: Page) => page.getByLabel('Your message');
const bubbles = (page: Page) => page.getByTestId('message');
const bubble = (page: Page, text: string) =>
  bubbles(page).filter({ has: page.getByText(text, { exact: true }) });

async function say(page: Page, text: string) {
  await sendBox(page).fill(text);
  await sendBox(page).press('Enter');
  await expect(bubble(page, text)).toBeInViewport();
}

/** The page's names in the order that Chromium gives a screen reader. */
async function asRead(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  const { nodes } = await devtools.send('Accessibility.getFullAXTree');
  const read = (id: string): string[] => {
    const node = nodes.find(({ nodeId }) => nodeId === id);
    return [node?.name?.value ?? '', ...(node?.childIds ?? []).flatMap(read)];
  };
  return read(nodes[0]!.nodeId).join(' ');
}

/** A headless page is never hidden, so this reports it as a browser would. */
const setHidden = (page: Page, hidden: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );

/** A switch for the API and the socket of pages loaded from now on. The app's files still load. */
async function apiSwitch(phone: BrowserContext) {
  let up = true;
  const sockets: WebSocketRoute[] = [];
  await phone.route(
    ({ pathname }) => !up && !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await phone.routeWebSocket(`${demo.url.replace('http', 'ws')}/ws`, (socket) =>
    up ? sockets.push(socket, socket.connectToServer()) : socket.close(),
  );
  return async (on: boolean) => {
    up = on;
    if (!up) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };
}

async function pair() {
  const [owner, caregiver] = await Promise.all([demo.person(), demo.caregiver()]);
  const { id } = await owner.post('/threads', { userId: caregiver.id });
  async function write(author: Person, texts: string[]) {
    const live = await signedInSocket(demo.url, author.token);
    for (const text of texts) {
      live.send({ type: 'message.send', threadId: id, clientId: randomUUID(), text });
    }
    await expect
      .poll(async () => (await author.get(`/threads/${id}`)).lastMessage?.text)
      .toBe(texts.at(-1));
    live.socket.close();
  }
  return { owner, caregiver, id, write };
}

test('check 9: a message arrives live, or as a notification from the background', async () => {
  const [owner, caregiver] = await Promise.all([demo.person(), demo.caregiver()]);
  const theirs = await demo.open({ as: caregiver, path: 'chat' });
  await expect(theirs.getByText('No messages yet')).toBeVisible();
  const page = await demo.open({ as: owner, path: `caregivers/${caregiver.id}` });
  await page.getByRole('button', { name: 'Message' }).click();
  const markup = '<img src=x onerror="throw 1"> & <b>bold</b>';
  await say(page, markup);

  await expect(theirs.getByRole('tab', { name: 'Chat, 1 new' })).toBeVisible();
  await expect(theirs.getByTestId('thread')).toContainText(markup);
  await theirs.getByRole('button', { name: /^1 unread, Sample owner/ }).click();
  await expect(bubble(theirs, markup)).toBeVisible();
  await expect(theirs.getByRole('heading', { name: 'Today' })).toBeVisible();
  await sendBox(theirs).fill('Yes,');
  await sendBox(theirs).press('Shift+Enter');
  await sendBox(theirs).pressSequentially('gladly');
  await theirs.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(
    page.getByRole('group', { name: /^Sample caregiver: Yes,\sgladly/ }),
  ).toBeInViewport();
  await expect.poll(async () => (await owner.get('/threads')).items[0].unreadCount).toBe(0);

  await setHidden(page, true);
  await say(theirs, 'Which days?');
  await expect
    .poll(async () => (await owner.get('/notifications')).items[0])
    .toMatchObject({ kind: 'message', body: 'Which days?', readAt: null });
  await page.getByRole('button', { name: 'Back' }).click();
  await setHidden(page, false);
  await page
    .getByRole('button', { name: 'Sample caregiver sent you a message: Which days?' })
    .click();
  await expect(bubble(page, 'Which days?')).toBeInViewport();
  await expect.poll(async () => (await owner.get('/threads')).items[0].unreadCount).toBe(0);
});

test('A, B and C, queued in two tabs, outlive a reload and go once each, in order', async () => {
  const { owner, caregiver, id, write } = await pair();
  await write(owner, ['Hello']);
  const theirs = await demo.open({ as: caregiver, path: `chat/${id}` });
  const page = await demo.open({ as: owner });
  const setApi = await apiSwitch(page.context());
  const otherTab = await page.context().newPage();
  for (const tab of [page, otherTab]) {
    await tab.goto(`chat/${id}`);
    await expect(bubble(tab, 'Hello')).toBeVisible();
  }

  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('latest');
  await setApi(false);
  await expect(page.getByText(/Messages will wait/)).toBeVisible();
  await say(page, 'A');
  await say(otherTab, 'B');
  await say(page, 'C');
  await page.reload();
  await expect(page.getByText('Sending…')).toHaveCount(3);
  await expect(bubble(page, 'Hello')).toBeVisible();
  await say(theirs, 'Meanwhile');
  await expect(theirs.getByText('Sending…')).toHaveCount(0);

  await setApi(true);
  for (const tab of [page, otherTab, theirs]) {
    await expect(tab.getByText('Sending…')).toHaveCount(0);
    await expect(bubbles(tab)).toHaveText([/^C/, /^B/, /^A/, /^Meanwhile/, /^Hello/]);
  }
  expect((await owner.get(`/threads/${id}/messages`)).items).toHaveLength(5);
  expect(await asRead(page)).toMatch(/You: Hello.*: Meanwhile.*You: A.*You: B.*You: C/);
});

test('a long thread opens at its end, pages upward, and leaves its reader in place', async () => {
  const { owner, caregiver, id, write } = await pair();
  await write(
    owner,
    Array.from({ length: 150 }, (_, n) => `Number ${n}`),
  );
  const page = await demo.open({ as: owner, path: `chat/${id}` });
  await expect(bubble(page, 'Number 149')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(bubble(page, 'Number 0')).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 60_000, intervals: [0] });
  expect(await bubbles(page).count()).toBeLessThan(100);

  await write(caregiver, ['New 1', 'New 2', 'New 3']);
  await expect(bubble(page, 'New 3')).toBeAttached();
  await expect(bubble(page, 'Number 0')).toBeInViewport();
  await say(page, 'Back at the end');
});
