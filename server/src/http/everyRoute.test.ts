import { beforeAll, expect, test } from 'vitest';
import { rowsOf, type Tables } from '../testing/allRows';
import { listedCaregiver } from '../testing/listings';
import { serverForSuite } from '../testing/testServer';
import { examplesIn, type Example } from './testing/examples';
import { callOf, documentedRoutes, tokenFor } from './testing/operations';
import { PRIVATE, setScene, type Scene } from './testing/scene';

const server = serverForSuite();
let scene: Scene;
let examples: [route: string, example: Example][];

beforeAll(async () => {
  scene = await setScene(server);
  examples = Object.entries(examplesIn(scene));
});

const rows = () => rowsOf(server.context.database);
const asLines = (tables: Tables) =>
  Object.entries(tables).flatMap(([table, all]) => all.map((row) => table + JSON.stringify(row)));
const MESSAGE = { message: expect.stringMatching(/\.$/) };

test('every route of the OpenAPI document has an example, and no other does', async () => {
  const documented = Object.keys(await documentedRoutes(server));
  expect(examples.map(([route]) => route).sort()).toEqual(documented.sort());
});

test('without a session, every route but the public ones refuses and changes nothing', async () => {
  const signedOut = await server.person();
  await signedOut.delete('/auth/session');
  const before = await rows();
  for (const [route, example] of examples.filter(([, { by }]) => by !== 'anyone')) {
    for (const token of [undefined, 'made-up', signedOut.token]) {
      const reply = await server.api.inject(callOf(route, example, token));
      expect([reply.statusCode, reply.json()], route).toEqual([401, MESSAGE]);
    }
  }
  expect(await rows()).toEqual(before);
});

test('a stranger neither sees nor changes what belongs to others', async () => {
  const { owner, caregiver, ids, photos, changes } = scene;
  const secrets = [PRIVATE, owner.id, owner.token, caregiver.token, photos.owner, ...owner.petIds];
  secrets.push(...Object.values(ids), ...Object.values(changes).flatMap(Object.values));
  const theirs = asLines(await rows());

  let stranger = await listedCaregiver(server);
  for (const [route, example] of examples) {
    const before = await rows();
    const reply = await server.api.inject(callOf(route, example, stranger.token));
    const after = await rows();
    expect(reply.statusCode, route).toBe(example.stranger);
    expect(
      secrets.filter((secret) => reply.body.includes(secret)),
      route,
    ).toEqual([]);
    const kept = new Set(asLines(after));
    expect(
      theirs.filter((row) => !kept.has(row)),
      route,
    ).toEqual([]);
    if (reply.statusCode >= 400) {
      expect(reply.json(), route).toEqual(MESSAGE);
      expect(after, route).toEqual(before);
    }
    if (example.by === 'newcomer') stranger = await listedCaregiver(server);
  }
});

test('a stranger can neither write to a chat nor mark it read', async () => {
  const { threadId, message: messageId } = scene.ids;
  const live = await server.socket(await server.person());
  const before = await rows();
  live.send({ type: 'message.send', threadId, clientId: 'one', text: 'Hello' });
  live.send({ type: 'message.read', threadId, messageId });
  for (let n = 0; n < 2; n += 1) expect(await live.next('error')).toMatchObject({ status: 404 });
  expect(await rows()).toEqual(before);
});

test('the same requests succeed for those whose things they name', async () => {
  for (const [route, example] of examples) {
    const token = await tokenFor(example, scene, server);
    const { statusCode, body } = await server.api.inject(callOf(route, example, token));
    expect(statusCode, `${route}: ${body.slice(0, 200)}`).toBeLessThan(300);
  }
});
