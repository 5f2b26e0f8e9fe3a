import {
  listingInput,
  type Place,
  publicPoint,
  type Review,
  type SearchResults,
} from '@nearpaw/domain';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { caregiverProfiles, serviceOffers, users } from '../db/schema';
import { type Person, serverForSuite, TEST_NOW } from '../testing/testServer';
import { demoInfo } from './demoInfo';
import { SAMPLE_CITIES } from './samples/cities';
import { cityRows } from './samples/cityRows';
import { sampleRequests } from './sampleRequests';
import { seedSamples } from './seedSamples';

const server = serverForSuite();
let owner: Person;

beforeAll(async () => {
  await seedSamples(server.context);
  owner = await server.person();
});

const search = async ({ lat, lng }: Place, filters = ''): Promise<SearchResults> =>
  (await owner.get(`/caregivers/search?lat=${lat}&lng=${lng}${filters}`)).body;

it('makes the same people every time', () => {
  const make = () =>
    SAMPLE_CITIES.map((city) => cityRows(server.context.gazetteer, city, TEST_NOW));
  expect(make()).toEqual(make());
});

it('labels everyone as a sample, and makes only listings that the editor would take', async () => {
  const { db } = server.context.database;
  const profiles = await db.select().from(caregiverProfiles);
  const allOffers = await db.select().from(serviceOffers);
  expect(profiles).toHaveLength(600);
  for (const { lat, lng, ...profile } of profiles) {
    const offers = allOffers.filter(({ caregiverId }) => caregiverId === profile.userId);
    expect(offers).not.toEqual([]);
    expect(listingInput.safeParse({ ...profile, lat, lng, offers }).error).toBeUndefined();
    expect(publicPoint({ lat, lng })).toEqual({ lat, lng });
  }
  const real = await db
    .select({ id: users.id })
    .from(users)
    .where(sql`not ${users.sample}`);
  expect(real).toEqual([{ id: owner.id }]);
});

it('gives each caregiver the rating of their reviews', async () => {
  const wrong = await server.context.database.db
    .select({ id: caregiverProfiles.userId })
    .from(caregiverProfiles).where(sql`(rating_count, rating_avg) <> (
      select count(*), coalesce(round(avg(rating), 2), 0)::float8
      from reviews where caregiver_id = user_id)`);
  expect(wrong).toEqual([]);
});

it('gives every city results, a few for a mixed household, and ways out of none', async () => {
  const { cities } = await demoInfo(server.context)();
  expect(cities.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Berlin', 'London', 'New York City', 'Seattle', 'Sydney', 'Tokyo']),
  );
  for (const city of cities) {
    const everyone = await search(city);
    expect(everyone.total, city.name).toBeGreaterThanOrEqual(25);
    expect(new Set(everyone.items.map(({ photoUrl }) => photoUrl)).size, city.name).toBe(20);

    const mixed = await search(city, '&pet=dog:12&pet=cat:4&pet=small_mammal:2&service=boarding');
    expect(mixed.total, city.name).toBeGreaterThanOrEqual(3);
    expect(mixed.total, city.name).toBeLessThan(10);

    const rare = await search(city, '&pet=dog&pet=reptile&service=boarding');
    expect(rare.total, city.name).toBe(0);
    expect(rare.suggestions, city.name).not.toEqual([]);
  }
});

it('lets you be a well-reviewed caregiver at the top of the first city', async () => {
  const { cities, caregiverSubject } = await demoInfo(server.context)();
  const { body } = await server.client().post('/auth/session', { subject: caregiverSubject });
  const { items } = await search(cities[0] as Place);
  expect(items.slice(0, 3).map(({ id }) => id)).toContain(body.user.id);

  const reviews = (await owner.get(`/caregivers/${body.user.id}/reviews?limit=100`)).body.items;
  expect(reviews.length).toBeGreaterThan(40);
  expect(reviews.filter(({ text }: Review) => text.includes('{'))).toEqual([]);

  const me = server.client(body.token);
  const saved = await me.put('/me/caregiver', (await me.get('/me/caregiver')).body);
  expect(saved.status).toBe(200);
});

it('offers no cities and no caregiver in an empty demo', async () => {
  const settings = { ...server.context.settings, DEMO_DATA: 'none' as const };
  expect(await demoInfo({ ...server.context, settings })()).toEqual({
    cities: [],
    caregiverSubject: null,
  });
});

it('sends the sample caregiver one request, and offers another sample once it is deleted', async () => {
  const offered = demoInfo(server.context);
  async function trySample() {
    const subject = (await offered()).caregiverSubject;
    return (await server.client().post('/auth/session', { subject })).body;
  }
  const me = server.client((await trySample()).token);
  const ask = sampleRequests();
  await ask(server.context);
  await ask(server.context);
  expect((await me.get('/bookings?role=caregiver')).body.items).toMatchObject([
    { status: 'requested', other: { sample: true }, actions: expect.arrayContaining(['accept']) },
  ]);

  expect((await me.post('/me/deletion')).status).toBe(202);
  expect((await trySample()).user).toMatchObject({ city: 'London', roles: ['caregiver'] });
});
