import { z } from 'zod';
import type { AccountStorage } from './accountStorage';

const NAME = 'queries';
/** Raise it when a kept query's data changes shape: copies of another version are dropped. */
const VERSION = 1;

const MOST_AGE_MS = 30 * 24 * 60 * 60_000;
/** Of JSON. Android reads no value over 2 MB, and a character takes up to three bytes. */
const MOST_CHARACTERS = 500_000;

const copy = z.object({
  /** The query's key, as react-query hashes it. */
  hash: z.string(),
  /** The first part of that key, such as `search`. */
  kind: z.string(),
  /** When the server gave the data, in epoch milliseconds. */
  at: z.number(),
  data: z.unknown(),
});
const stored = z.object({ version: z.literal(VERSION), copies: z.array(copy) });

export type Copy = z.infer<typeof copy>;

export const isRecent = ({ at }: Copy): boolean => Date.now() - at < MOST_AGE_MS;

const lengths = new WeakMap<Copy, number>();

function lengthOf(each: Copy): number {
  const length = lengths.get(each) ?? JSON.stringify(each).length;
  lengths.set(each, length);
  return length;
}

/** The kinds take turns, each with its newest first, so that no run of searches ousts the pets. */
function fitting(copies: Copy[], characters: number): Copy[] {
  const taken = new Map<string, number>();
  let room = characters;
  return copies
    .filter(isRecent)
    .sort((a, b) => b.at - a.at)
    .map((each) => {
      const turn = taken.get(each.kind) ?? 0;
      taken.set(each.kind, turn + 1);
      return { each, turn };
    })
    .sort((a, b) => a.turn - b.turn)
    .flatMap(({ each }) => {
      if (lengthOf(each) > room) return [];
      room -= lengthOf(each);
      return [each];
    });
}

/** None when the store is unreadable or of another version. */
export async function readCopies(storage: AccountStorage): Promise<Copy[]> {
  return stored.safeParse(await storage.read(NAME)).data?.copies ?? [];
}

/** Those that the device may keep. */
export const withinLimits = (copies: Copy[]): Copy[] => fitting(copies, MOST_CHARACTERS);

/** A full store gets fewer, and then none, which leaves its room to messages and payments. */
export async function writeCopies(storage: AccountStorage, copies: Copy[]): Promise<void> {
  const write = (some: Copy[]): Promise<boolean> =>
    storage.write(NAME, { version: VERSION, copies: some });
  if ((await write(copies)) || (await write(fitting(copies, MOST_CHARACTERS / 10)))) return;
  await storage.write(NAME, undefined);
}
