import fc from 'fast-check';
import {
  MAX_HOUSEHOLD,
  MAX_STAY_DAYS,
  MAX_VISITS,
  PET_TYPES,
  SEARCH_SORTS,
  SERVICE_KINDS,
  searchQuery,
  shiftDay,
} from '@nearpaw/domain';
import { NO_FILTERS, RESULT_VIEWS, spotOf, withoutPastDates, type SearchFilters } from './filters';
import { filterParams, filtersFromParams, type SearchLinkParams } from './link';
import { queryOf } from './query';

const SEEDED = { seed: 20270106, numRuns: 300 };
const maybe = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined });

const anyFilters: fc.Arbitrary<SearchFilters> = fc
  .record({
    place: maybe(
      fc
        .record({
          label: fc.constantFrom('Łódź, Poland', '東京', 'A & B = 100% #1?', 'Near you'),
          lat: fc.double({ min: -90, max: 90, noNaN: true }),
          lng: fc.double({ min: -180, max: 180, noNaN: true }),
          timeZone: fc.constantFrom('Europe/Berlin', 'Etc/GMT+5', 'Pacific/Fiji'),
        })
        .map(spotOf),
    ),
    petIds: fc.uniqueArray(fc.uuid(), { maxLength: 25 }),
    animals: fc.uniqueArray(
      fc.record({
        type: fc.constantFrom(...PET_TYPES),
        weightKg: maybe(fc.integer({ min: 100, max: 100_000 }).map((grams) => grams / 1000)),
        count: fc.integer({ min: 1, max: MAX_HOUSEHOLD }),
      }),
      { selector: ({ type }) => type },
    ),
    service: maybe(fc.constantFrom(...SERVICE_KINDS)),
    dates: maybe(
      fc.tuple(fc.nat(2000), fc.nat(MAX_STAY_DAYS)).map(([start, length]) => ({
        startDate: shiftDay('2027-01-01', start),
        endDate: shiftDay('2027-01-01', start + length),
      })),
    ),
    visits: maybe(fc.integer({ min: 1, max: MAX_VISITS })),
    radiusKm: fc.integer({ min: 1, max: 50 }),
    sort: fc.constantFrom(...SEARCH_SORTS),
    view: fc.constantFrom(...RESULT_VIEWS),
  })
  .map((filters) => ({ ...filters, visits: filters.dates && filters.visits }));

const BERLIN = { place: 'Berlin', lat: '52.52', lng: '13.4', zone: 'Europe/Berlin' };

test('any filters come back unchanged from their link', () => {
  fc.assert(
    fc.property(anyFilters, (filters) => {
      expect(filtersFromParams(filterParams(filters))).toEqual(filters);
    }),
    SEEDED,
  );
});

test('a damaged link still gives a search that the server accepts', () => {
  const names = 'place lat lng zone pets animals service from to visits km sort view'.split(' ');
  const junk = fc.oneof(fc.string({ unit: 'binary' }), fc.array(fc.string()), fc.constant('-1'));
  const damage = fc.dictionary(fc.constantFrom(...names), junk, { maxKeys: 4 });
  fc.assert(
    fc.property(anyFilters, damage, (filters, damaged) => {
      const read = filtersFromParams({ ...filterParams(filters), ...damaged } as SearchLinkParams);
      const query = queryOf(read, []);
      if (!query) return expect(read.place).toBeUndefined();
      const pairs = query.split('&').map((pair) => pair.split('=').map(decodeURIComponent));
      const pet = pairs.filter(([name]) => name === 'pet').map(([, value]) => value);
      expect(
        searchQuery.safeParse({ ...Object.fromEntries(pairs), pet: pet.slice(0, MAX_HOUSEHOLD) })
          .error,
      ).toBeUndefined();
    }),
    SEEDED,
  );
});

test('a link typed by hand is read as meant', () => {
  expect(
    filtersFromParams({ animals: 'Dog:4,5, cat,unicorn,dog:12', service: ' Walk ', km: '900' }),
  ).toEqual({
    ...NO_FILTERS,
    animals: [
      { type: 'dog', weightKg: 12, count: 2 },
      { type: 'cat', count: 1 },
    ],
    service: 'walk',
  });
});

test('two positions in one grid cell give the same link', () => {
  const linkAt = (lat: number, lng: number) =>
    filterParams({ ...NO_FILTERS, place: { label: 'Here', lat, lng, timeZone: 'UTC' } });
  expect(linkAt(52.520008, 13.404954)).toEqual(linkAt(52.522311, 13.409511));
});

test('dates lapse when their first day is over in the searched place', () => {
  const filters = filtersFromParams({
    ...BERLIN,
    from: '2027-06-10',
    to: '2027-06-12',
    visits: '6',
  });
  expect(withoutPastDates(filters, new Date('2027-06-10T21:59Z'))).toBe(filters);
  expect(withoutPastDates(filters, new Date('2027-06-10T22:00Z'))).toEqual(
    filtersFromParams(BERLIN),
  );
});

test('visits are sent only for a service that is priced by the visit', () => {
  const dated = { ...BERLIN, from: '2027-06-10', to: '2027-06-12', visits: '6' };
  expect(queryOf(filtersFromParams({ ...dated, service: 'walk' }), [])).toContain('visits=6');
  expect(queryOf(filtersFromParams({ ...dated, service: 'boarding' }), [])).not.toContain('visits');
});
