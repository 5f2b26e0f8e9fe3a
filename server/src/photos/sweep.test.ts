import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@nearpaw/domain';
import { eq } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { photoFiles } from '../db/schema';
import { runAllDue } from '../jobs';
import { bookingPair } from '../testing/bookings';
import { listingBody } from '../testing/listings';
import { newPhoto } from '../testing/photos';
import { serverForSuite } from '../testing/testServer';
import { requireOwnPhotos } from './ownership';
import { discardUnusedPhotos } from './sweep';

const server = serverForSuite();

const PET = { name: 'Biscuit', type: 'dog', weightKg: 12 };

const moveClock = (ms: number) => server.clock.set(new Date(server.clock.now().getTime() + ms));

async function pass(...spansMs: number[]) {
  for (const ms of spansMs) {
    moveClock(ms);
    await runAllDue(server.context);
  }
}

const isServed = async (url: string) => (await server.api.inject(url)).statusCode === 200;

it('takes in each photo field only what the same user uploaded', async () => {
  const [me, stranger] = [await server.person(), await server.person()];
  const url = await newPhoto(server, me);
  for (const [person, statuses] of [
    [stranger, [400, 400, 400]],
    [me, [200, 201, 200]],
  ] as const) {
    const replies = [
      await person.patch('/me', { avatarUrl: url }),
      await person.post('/pets', { ...PET, photoUrl: url }),
      await person.put('/me/caregiver', listingBody({ photoUrls: [url] })),
    ];
    expect(replies.map(({ status }) => status)).toEqual(statuses);
  }
});

it('deletes a photo that no form saved, bytes and all, after a day', async () => {
  const me = await server.person();
  const url = await newPhoto(server, me);
  await pass(DAY_MS - 1);
  expect(await isServed(url)).toBe(true);
  await pass(1);
  expect(await server.context.database.db.$count(photoFiles, eq(photoFiles.url, url))).toBe(0);
  expect((await me.patch('/me', { avatarUrl: url })).body.message).toMatch(/in the last day/);
});

it('keeps what an avatar, a pet or a listing shows, and deletes it once removed', async () => {
  const me = await server.person();
  const urls = await Promise.all([1, 2, 3].map(() => newPhoto(server, me)));
  const served = () => Promise.all(urls.map(isServed));
  await me.patch('/me', { avatarUrl: urls[0] });
  const pet = (await me.post('/pets', { ...PET, photoUrl: urls[1] })).body;
  await me.put('/me/caregiver', listingBody({ photoUrls: [urls[2]] }));
  await pass(DAY_MS, DAY_MS, DAY_MS);
  expect(await served()).toEqual([true, true, true]);

  await me.patch('/me', { avatarUrl: null });
  await me.delete(`/pets/${pet.id}`);
  await me.put('/me/caregiver', listingBody());
  await pass(DAY_MS);
  expect(await served()).toEqual([true, true, true]);
  await pass(DAY_MS);
  expect(await served()).toEqual([false, false, false]);
});

it('keeps the photo that a pet had when it was booked', async () => {
  const { owner, caregiver, accepted } = await bookingPair(server);
  const photoUrl = await newPhoto(server, owner);
  await owner.patch(`/pets/${owner.petIds[0]}`, { photoUrl });
  const path = await accepted();
  await owner.patch(`/pets/${owner.petIds[0]}`, { photoUrl: null });
  await pass(DAY_MS, DAY_MS, DAY_MS);
  expect((await caregiver.get(path)).body.pets).toMatchObject([{ photoUrl }]);
  expect(await isServed(photoUrl)).toBe(true);
});

it('spares a photo between a save’s check and its write', async () => {
  const me = await server.person();
  const url = await newPhoto(server, me);
  await requireOwnPhotos(server.context.database.db, me.id, [url]);
  await pass(DAY_MS);
  expect(await isServed(url)).toBe(true);
});

it('never leaves a saved pet without its photo when saves race the sweep', async () => {
  const me = await server.person();
  const urls = await Promise.all(Array.from({ length: 6 }, () => newPhoto(server, me)));
  moveClock(DAY_MS);
  const saves = urls.map((photoUrl) => me.post('/pets', { ...PET, photoUrl }));
  await Promise.race(saves);
  await discardUnusedPhotos(server.context);
  const saved = (await Promise.all(saves)).map(({ status }) => status === 201);
  expect(await Promise.all(urls.map(isServed))).toEqual(saved);
});

it('clears the upload that a killed server left on disk, and not one under way', async () => {
  const scratch = await mkdtemp(join(tmpdir(), 'nearpaw-test-'));
  vi.stubEnv('TMPDIR', scratch);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    return rm(scratch, { recursive: true });
  });
  const yesterday = new Date(Date.now() - DAY_MS);
  for (const name of ['nearpaw-upload-killed', 'nearpaw-upload-live', 'other']) {
    await mkdir(join(scratch, name));
    await writeFile(join(scratch, name, 'photo'), 'bytes');
    if (!name.endsWith('live')) await utimes(join(scratch, name), yesterday, yesterday);
  }
  await newPhoto(server, await server.person('Sample owner'));
  expect((await readdir(scratch)).sort()).toEqual(['nearpaw-upload-live', 'other']);
});
