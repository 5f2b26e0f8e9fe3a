import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';
import type { AccountInput, GeoPoint } from '@nearpaw/domain';

const realFetch = globalThis.fetch;

/** Calls the demo server behind the app's back, to arrange or to check. Throws on a refusal. */
export async function callServer(method: string, path: string, body?: object, token?: string) {
  const reply = await realFetch(process.env.NEARPAW_API_URL + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await reply.text();
  if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** A fresh account, set up as an owner unless told otherwise. */
export async function newPerson(
  account: AccountInput = {},
  credentials: object = { subject: randomUUID() },
) {
  const { token, user } = await callServer('POST', '/auth/session', credentials);
  const call = (method: string, path: string, body?: object) =>
    callServer(method, path, body, token);
  await call('PATCH', '/me', { displayName: 'Sample owner', roles: ['owner'], ...account });
  return { id: user.id as string, token: token as string, call };
}
export type Person = Awaited<ReturnType<typeof newPerson>>;

type ListingChanges = GeoPoint & { areaLabel: string; maxWeightKg?: number; offers?: object[] };

/** A fresh caregiver who can be booked: by default, to board dogs for €30 a night. */
export async function newCaregiver(account: AccountInput, listing: ListingChanges) {
  const caregiver = await newPerson({ roles: ['caregiver'], ...account });
  await caregiver.call('POST', '/stand-in/payouts/ready', {});
  await caregiver.call('PUT', '/me/caregiver', {
    bio: 'A sample listing.',
    experienceYears: 3,
    photoUrls: [],
    serviceRadiusKm: 20,
    petTypes: ['dog'],
    maxWeightKg: 40,
    published: true,
    offers: [{ kind: 'boarding', priceCents: 3000, currency: 'EUR' }],
    ...listing,
  });
  return caregiver;
}

/** Sends messages from another device. Settles once all are saved. */
export const writeAs = (author: Person, threadId: string, texts: string[]) =>
  new Promise<void>((saved) => {
    const socket = new WebSocket(`${process.env.NEARPAW_API_URL!.replace('http', 'ws')}/ws`);
    const send = (frame: object) => socket.send(JSON.stringify(frame));
    socket.on('open', () => {
      send({ type: 'auth', token: author.token });
      for (const text of texts)
        send({ type: 'message.send', threadId, clientId: randomUUID(), text });
    });
    socket.on('message', (data) => {
      if (JSON.parse(String(data)).message?.text === texts.at(-1)) socket.close();
    });
    socket.on('close', () => saved());
  });

let intercepted: jest.SpyInstance | undefined;
afterEach(() => intercepted?.mockRestore());

/** Answers the app's next request that starts like `'POST /pets'` in the server's place. */
export function interceptOnce(
  request: string,
  answer: (init: RequestInit, url: string) => Promise<Response>,
) {
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation((url, init = {}) => {
    const line = `${init.method} ${String(url).replace(process.env.NEARPAW_API_URL!, '')}`;
    if (!line.startsWith(request)) return realFetch(url, init);
    spy.mockRestore();
    return answer(init, String(url));
  });
  intercepted = spy;
}

/** Resolves once the app has had the answer to its next request that starts like this. */
export const answered = (request: string) =>
  new Promise<RequestInit>((done) =>
    interceptOnce(request, (init, url) => realFetch(url, init).finally(() => done(init))),
  );

export const noConnection = () => Promise.reject(new TypeError('Network request failed'));

/** The request takes effect, but the app never hears of it. */
export const lostReply = (init: RequestInit, url: string) =>
  realFetch(url, init).then(noConnection);

export const noAnswer = ({ signal }: RequestInit) =>
  new Promise<never>((_, fail) => signal!.addEventListener('abort', () => fail(signal!.reason)));
