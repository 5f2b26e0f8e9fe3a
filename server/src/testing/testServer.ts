import { randomUUID } from 'node:crypto';
import type { InjectOptions } from 'fastify';
import { afterAll, beforeAll } from 'vitest';
import { buildApp } from '../app';
import type { Context } from '../context';
import type { Api } from '../http/routes';
import { loadGazetteer } from '../places/gazetteer';
import { readSettings } from '../settings';
import { payoutPageRoutes } from '../stand-in/processor/payoutPage';
import { standInProcessor } from '../stand-in/processor/processor';
import { standInRoutes } from '../stand-in/routes';
import { settableClock, type SettableClock } from '../stand-in/settableClock';
import { methodTable, type MethodTable } from './methodTable';
import { signedInSocket, type SocketClient } from './socketClient';
import { freshDatabase } from './testDatabase';

/** Where every test's clock starts. */
export const TEST_NOW = new Date('2027-03-01T09:00:00Z');

export type Answer = { status: number; body: ReturnType<typeof JSON.parse> };
export type Client = MethodTable<(url: string, body?: object) => Promise<Answer>>;
export type Person = Client & { id: string; token: string };

export interface TestServer {
  api: Api;
  context: Context;
  clock: SettableClock;
  /** Calls with a token, or with none. */
  client(token?: string): Client;
  /** A new account with both roles. */
  person(displayName?: string): Promise<Person>;
  /** Its `http://` address on loopback, where it starts to listen when first asked. */
  url(): Promise<string>;
  /** A socket of this person's that has been told `ready`. */
  socket(person: { token: string }): Promise<SocketClient>;
  close(): Promise<void>;
}

function clientOf(api: Api, token?: string): Client {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  const call = (method: InjectOptions['method']) => async (url: string, payload?: object) => {
    const reply = await api.inject({ method, url, headers, payload });
    return { status: reply.statusCode, body: reply.body ? reply.json() : undefined };
  };
  return methodTable(call);
}

/** The real app, as an empty demo, on a database of its own. */
export async function startTestServer(overrides: Partial<Context> = {}): Promise<TestServer> {
  const clock = settableClock();
  clock.set(TEST_NOW);
  const database = overrides.database ?? (await freshDatabase());
  const context: Context = {
    settings: readSettings({ LOG_LEVEL: 'error', RATE_LIMIT_PER_MINUTE: '10000000' }),
    database,
    processor: standInProcessor(database.db),
    clock,
    gazetteer: loadGazetteer(),
    demo: async () => ({ cities: [], caregiverSubject: null }),
    ...overrides,
  };
  const api = await buildApp(context, [
    payoutPageRoutes,
    ...(context.demo ? [standInRoutes(clock)] : []),
  ]);
  let listening: Promise<string> | undefined;
  const url = (): Promise<string> => (listening ??= api.listen({ host: '127.0.0.1', port: 0 }));
  return {
    api,
    context,
    clock,
    client: (token) => clientOf(api, token),
    person: async (displayName = 'Sample person') => {
      const { body } = await clientOf(api).post('/auth/session', { subject: randomUUID() });
      const client = clientOf(api, body.token);
      await client.patch('/me', { displayName, roles: ['owner', 'caregiver'] });
      return { ...client, id: body.user.id, token: body.token };
    },
    url,
    socket: async ({ token }) => signedInSocket(await url(), token),
    close: async () => {
      await api.close();
      await context.database.close();
    },
  };
}

/** One server for the tests of a file or `describe` block. */
export function serverForSuite(overrides: Partial<Context> = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(overrides)));
  afterAll(() => server.close());
  return server;
}
