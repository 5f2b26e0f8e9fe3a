import type { AccountStorage } from './accountStorage';
import { readCopies, withinLimits, writeCopies, type Copy } from './keptCopies';

const DAY_MS = 86_400_000;

const copy = (kind: string, daysOld: number, characters = 10): Copy => ({
  hash: `${kind} ${daysOld}`,
  kind,
  at: Date.now() - daysOld * DAY_MS,
  data: 'x'.repeat(characters),
});
const searches = Array.from({ length: 200 }, (_, n) => copy('search', n / 100, 10_000));

function storeWithRoom(characters: number, text?: string): AccountStorage {
  return {
    read: async () => text && JSON.parse(text),
    write: async (_name, value) => {
      const next = JSON.stringify(value);
      if (next?.length > characters) return false;
      text = next;
      return true;
    },
    update: jest.fn(),
  };
}

test('the newest searches fill the room, and oust no older list of another kind', () => {
  const pets = copy('pets', 29);
  const kept = withinLimits([copy('booking', 31), copy('chat', 0, 600_000), pets, ...searches]);
  expect(kept).toEqual([searches[0], pets, ...searches.slice(1, 49)]);
  expect(JSON.stringify(kept).length).toBeLessThan(500_000);
});

test('a full store gets fewer copies, and then none', async () => {
  const copies = withinLimits(searches);
  const tight = storeWithRoom(60_000);
  await writeCopies(tight, copies);
  expect(await readCopies(tight)).toEqual(searches.slice(0, 4));

  const full = storeWithRoom(0, JSON.stringify({ version: 1, copies }));
  await writeCopies(full, copies);
  expect(await readCopies(full)).toEqual([]);
});

test.each([[{ version: 2, copies: [copy('pets', 0)] }], [{ version: 1, copies: [7] }], [null]])(
  'another version or shape reads as empty: %j',
  async (value) => expect(await readCopies(storeWithRoom(0, JSON.stringify(value)))).toEqual([]),
);
