import { parse } from 'node:querystring';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PET_TYPES } from './pets';
import { SEARCH_SORTS, searchQuery, searchQueryText } from './searchQuery';
import { SERVICE_KINDS } from './services';

const read = (text: string) => searchQuery.safeParse({ lat: '52.5', lng: '13.4', ...parse(text) });

it('needs only a position', () => {
  expect(read('').data).toEqual({
    lat: 52.5,
    lng: 13.4,
    radiusKm: 10,
    pet: [],
    sort: 'distance',
    limit: 20,
  });
});

it('reads untidy filters as clean ones', () => {
  expect(read('pet=+Dog:4,5+kg&pet=CAT&service=Boarding+&sort=RATING').data).toMatchObject({
    pet: [{ type: 'dog', weightKg: 4.5 }, { type: 'cat' }],
    service: 'boarding',
    sort: 'rating',
  });
});

it.each([
  ['lat=91', 'Latitude'],
  ['pet=dragon', 'Pet type must be'],
  ['pet=dog:0', 'from 0.1 to 100 kg'],
  ['pet=dog&'.repeat(21), 'at most 20 pets'],
  ['service=grooming', 'Service must be'],
  ['visits=61', 'from 1 to 60'],
  ['startAt=2027-06-10T10:00:00Z', 'both startAt and endAt'],
  ['startAt=2027-06-10T10:00:00Z&endAt=2027-06-10T10:00:00Z', 'after the start'],
  ['startDate=2027-06-10&endDate=2027-06-11', 'timeZone'],
  ['startDate=2027-06-10&endDate=2027-06-09&timeZone=UTC', 'after the start'],
  ['startDate=2027-06-10&endDate=2028-06-10&timeZone=UTC', 'at most 365 days'],
])('refuses %s', (text, cause) => {
  expect(read(text).error?.issues[0]?.message).toContain(cause);
});

it('reads back every query that it writes', () => {
  const between = (min: number, max: number) =>
    fc.double({ min, max, noNaN: true }).filter((value) => !Object.is(value, -0));
  const weightKg = fc.integer({ min: 100, max: 100_000 }).map((grams) => grams / 1000);
  const type = fc.constantFrom(...PET_TYPES);
  const filters = fc.record({
    lat: between(-90, 90),
    lng: between(-180, 180),
    radiusKm: between(1, 50),
    pet: fc.array(fc.record({ type, weightKg }, { requiredKeys: ['type'] }), { maxLength: 20 }),
    service: fc.option(fc.constantFrom(...SERVICE_KINDS), { nil: undefined }),
    visits: fc.option(fc.integer({ min: 1, max: 60 }), { nil: undefined }),
    sort: fc.constantFrom(...SEARCH_SORTS),
    limit: fc.integer({ min: 1, max: 100 }),
    cursor: fc.string(),
  });
  const dates = fc.constantFrom(
    {},
    { startAt: '2027-06-10T10:00:00+02:00', endAt: '2027-06-12T10:00:00-07:00' },
    { startDate: '2027-06-10', endDate: '2027-06-10', timeZone: 'Etc/GMT+5' },
  );
  fc.assert(
    fc.property(filters, dates, (chosen, when) => {
      const query = { ...chosen, ...when };
      expect(read(searchQueryText(query)).data).toEqual(query);
    }),
  );
});
