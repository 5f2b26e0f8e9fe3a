import { clientFrame } from '@nearpaw/domain';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { Dice } from '../stand-in/dice';
import { openSocket, type SocketClient } from '../testing/socketClient';
import { serverForSuite } from '../testing/testServer';
import { examplesIn, type Input } from './testing/examples';
import { Mutator } from './testing/mutator';
import { callOf, documentedRoutes, tokenFor } from './testing/operations';
import type { InputSchemas, Schema } from './testing/operations';
import { setScene, type Scene } from './testing/scene';

const SEED = process.env.MALFORMED_SEED ?? 'nearpaw';
/** Input that turns out valid uses up its scene, so the requests come in rounds. */
const ROUNDS = [1, 2, 3, 4];
const REQUESTS_A_ROUND = 2_250;
const FRAMES = 1_000;

vi.setConfig({ testTimeout: 600_000 });

const server = serverForSuite();

const mutatorFor = (dice: Dice, { ids, owner, caregiver }: Scene) =>
  new Mutator(dice, [...Object.values(ids), owner.id, caregiver.id, ...owner.petIds]);

const partsOf = (schemas: InputSchemas) =>
  Object.entries(schemas).filter(([, schema]) => schema) as [keyof Input, Schema][];

/** A route gets requests in proportion to its fields. */
const weightOf = (schemas: InputSchemas): number =>
  partsOf(schemas).reduce(
    (sum, [, part]) => sum + 4 * Object.keys(part.properties ?? { part }).length,
    1,
  );

const isMessage = (text: string): boolean => /^\{"message":".+\."\}$/.test(text);

test.each(ROUNDS)(
  'malformed requests give no 5xx, and always a message: round %i',
  async (round) => {
    const dice = new Dice(`${SEED} ${round}`);
    const began = server.clock.now();
    const scene = await setScene(server);
    const mutator = mutatorFor(dice, scene);
    const routes = await documentedRoutes(server);
    const share = REQUESTS_A_ROUND / Object.values(routes).reduce((sum, r) => sum + weightOf(r), 0);
    const faults: string[] = [];
    const statuses: number[] = [];

    for (const [route, example] of Object.entries(examplesIn(scene))) {
      const parts = partsOf(routes[route]!);
      for (let n = 0; n < weightOf(routes[route]!) * share; n += 1) {
        const input: Record<string, unknown> = { ...example };
        const spoilt = parts.length > 0 && dice.chance(0.85) ? dice.pick([1, 1, 2, 3]) : 0;
        for (let count = 0; count < spoilt; count += 1) {
          const [part, schema] = dice.pick(parts);
          input[part] = mutator.value(schema, input[part]);
        }
        const whole = callOf(route, input, await tokenFor(example, scene, server));
        const call = spoilt ? whole : mutator.envelope(whole);
        const { statusCode, body } = await server.api.inject(call);
        statuses.push(statusCode);
        if (statusCode >= 500 || (statusCode >= 400 && !isMessage(body))) {
          const sent = `${call.method} ${call.url} ${String(call.body).slice(0, 400)}`;
          faults.push(`${statusCode} ${body.slice(0, 200)} for ${sent}`);
        }
        // A proposal that stayed open would turn all later ones away at the door.
        if (statusCode === 201 && route.endsWith('/changes')) {
          const { id, bookingId } = JSON.parse(body);
          await scene.owner.post(`/bookings/${bookingId}/changes/${id}/reject`);
        }
      }
    }
    server.clock.set(began);

    expect(faults).toEqual([]);
    expect(statuses.length).toBeGreaterThanOrEqual(REQUESTS_A_ROUND);
    const pastTheSchemas = statuses.filter((status) => status < 300 || status === 409);
    expect(pastTheSchemas.length / statuses.length).toBeGreaterThan(0.15);
  },
);

test('malformed frames give no 5xx, and always a message', async () => {
  const dice = new Dice(`${SEED} frames`);
  const scene = await setScene(server);
  const mutator = mutatorFor(dice, scene);
  const { threadId, message: messageId } = scene.ids;
  const valid = (n: number): Record<string, object> => ({
    auth: { token: scene.owner.token },
    'message.send': { threadId, clientId: String(n), text: 'Hello' },
    'message.read': { threadId, messageId },
    ping: {},
  });
  const kinds = clientFrame.options.map((option) => ({
    type: option.shape.type.value,
    schema: z.toJSONSchema(option, { io: 'input' }) as Schema,
  }));
  expect(kinds.map(({ type }) => type)).toEqual(Object.keys(valid(0)));

  const opened: SocketClient[] = [];
  let live: SocketClient | undefined;
  for (let n = 0; n < FRAMES; n += 1) {
    const { type, schema } = dice.pick(kinds);
    const isFirstFrame = type === 'auth' && dice.chance(0.3);
    const client = isFirstFrame
      ? await openSocket(await server.url())
      : (live ??= await server.socket(scene.owner));
    if (!opened.includes(client)) opened.push(client);
    const frame = { type, ...valid(n)[type] };
    const text = JSON.stringify(frame);
    if (dice.chance(0.8)) client.socket.send(JSON.stringify(mutator.value(schema, frame)) ?? '');
    else if (dice.chance(0.6)) client.socket.send(mutator.json(text));
    else client.socket.send(mutator.bytes(Buffer.from(text)), { binary: dice.chance(0.5) });
    client.send({ type: 'ping' });
    const survived = await client.next('pong').catch(() => false);
    if (isFirstFrame) client.socket.close();
    else if (!survived) live = undefined;
  }
  await live?.say(threadId, 'Still here.');
  live?.socket.close();

  const frames = opened.flatMap((client) => client.frames);
  const errors = frames.filter((frame) => frame.type === 'error');
  expect(errors.filter(({ status, message }) => status >= 500 || !message)).toEqual([]);
  expect(errors.length).toBeGreaterThan(FRAMES / 2);
  expect(frames.filter(({ type }) => type === 'message.new').length).toBeGreaterThan(20);
  // Closed by us, or for bad UTF-8, too large a frame or no session.
  const codes = await Promise.all(opened.map(({ closed }) => closed));
  expect(codes.filter((code) => ![1005, 1007, 1009, 4401].includes(code))).toEqual([]);
});
