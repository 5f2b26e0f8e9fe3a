import { randomUUID } from 'node:crypto';
import type { Listing, Role } from '@nearpaw/domain';
import { listingBody } from '../../server/src/testing/listingBody';
import { methodTable, type MethodTable } from '../../server/src/testing/methodTable';

type Json = ReturnType<typeof JSON.parse>;

/** Each call gives the reply's body, and throws unless it succeeded. */
export type Client = MethodTable<(path: string, body?: object) => Promise<Json>>;

export interface Person extends Client {
  id: string;
  token: string;
  addPet(pet?: { name?: string; type?: string; weightKg?: number }): Promise<Json>;
}

export interface PersonOptions {
  displayName?: string;
  city?: string;
  roles?: Role[];
}

export function clientOf(origin: string, token?: string): Client {
  const call = (method: string) => async (path: string, body?: object) => {
    const reply = await fetch(origin + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path} gave ${reply.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
  return methodTable(call);
}

/** Sets the scene through the demo's API, which is quicker than through its screens. */
export function apiHelpers(origin: string) {
  /** Signs in to the account with this subject as it is, such as a sample caregiver's. */
  async function signIn(subject: string): Promise<Person> {
    const { token, user } = await clientOf(origin).post('/auth/session', { subject });
    const client = clientOf(origin, token);
    return {
      ...client,
      id: user.id,
      token,
      addPet: (pet) => client.post('/pets', { name: 'Biscuit', type: 'dog', weightKg: 12, ...pet }),
    };
  }

  /** A fresh account that has been through set-up: by default an owner in Berlin. */
  async function person(options: PersonOptions = {}): Promise<Person> {
    const me = await signIn(randomUUID());
    await me.patch('/me', {
      displayName: 'Sample owner',
      city: 'Berlin',
      roles: ['owner'],
      ...options,
    });
    return me;
  }

  /** A fresh caregiver who can be found and booked. `changes` go into `listingBody`. */
  async function caregiver(
    changes: object = {},
    options: PersonOptions = {},
  ): Promise<Person & { listing: Listing }> {
    const me = await person({ displayName: 'Sample caregiver', roles: ['caregiver'], ...options });
    await me.post('/stand-in/payouts/ready', {});
    return { ...me, listing: await me.put('/me/caregiver', listingBody(changes)) };
  }

  async function setServerClock(now: Date): Promise<void> {
    const me = await signIn('clock');
    await me.post('/stand-in/clock', { now: now.toISOString() });
  }

  return { signIn, person, caregiver, setServerClock };
}
