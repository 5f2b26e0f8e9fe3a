import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/testServer';

const server = serverForSuite();
const dog = { name: 'Biscuit', type: 'dog', weightKg: 12 };

test('a pet can be added, edited and deleted', async () => {
  const owner = await server.person();
  const { status, body: pet } = await owner.post('/pets', { ...dog, careNotes: 'Shy' });
  expect(status).toBe(201);
  await owner.patch(`/pets/${pet.id}`, { weightKg: ' 4,5 kg' });
  expect((await owner.get('/pets')).body.items).toEqual([{ ...pet, weightKg: 4.5 }]);
  expect((await owner.delete(`/pets/${pet.id}`)).status).toBe(204);
  expect((await owner.get('/pets')).body).toEqual({ items: [], nextCursor: null });
});

test.each([
  [{ weightKg: 0 }, /from 0.1 to 100 kg/],
  [{ weightKg: 'heavy' }, /number of kilograms/],
  [{ name: 'x'.repeat(41) }, /at most 40/],
  [{ type: 'dragon' }, /Pet type/],
  [{ birthYear: 2028 }, /future/],
  [{ photoUrl: 'https://example.com/a.jpg' }, /you uploaded/],
])('%j is refused with its cause', async (change, message) => {
  const answer = await (await server.person()).post('/pets', { ...dog, ...change });
  expect(answer).toEqual({ status: 400, body: { message: expect.stringMatching(message) } });
});

test('pages follow the order in which pets were added', async () => {
  const owner = await server.person();
  for (const name of 'ABC') await owner.post('/pets', { ...dog, name });
  const first = (await owner.get('/pets?limit=2')).body;
  const second = (await owner.get(`/pets?limit=2&cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items].map((pet) => pet.name)).toEqual(['A', 'B', 'C']);
  expect(second.nextCursor).toBeNull();
  expect((await owner.get('/pets?cursor=nonsense')).status).toBe(400);
});

test('someone else’s pet is missing', async () => {
  const [owner, stranger] = [await server.person(), await server.person()];
  const { body: pet } = await owner.post('/pets', dog);
  expect((await stranger.patch(`/pets/${pet.id}`, { name: 'Mine' })).status).toBe(404);
  expect((await stranger.delete(`/pets/${pet.id}`)).status).toBe(404);
  expect((await owner.get('/pets')).body.items).toEqual([pet]);
});
