import { currencyField, haversineKm } from '@nearpaw/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countryCurrency } from './currency';
import { loadGazetteer } from './gazetteer';
import { nameKey } from './words';

const gazetteer = loadGazetteer();
const everywhere = gazetteer.around({ lat: 0, lng: 0 }, 21_000);
const seeded = (numRuns: number) => ({ seed: 2027, numRuns });

const anyPlace = fc.nat(everywhere.length - 1).map((index) => everywhere[index]!);
const degrees = (limit: number) =>
  fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((value) => value / 1e4);
const anyPoint = fc.oneof(
  fc.record({ lat: degrees(90), lng: degrees(180) }),
  fc.record({ lat: degrees(90), lng: fc.constantFrom(-180, 180) }),
  fc.tuple(anyPlace, degrees(0.1)).map(([{ lat, lng }, shift]) => ({ lat: lat + shift, lng })),
);

/** Unit vectors are stored as 32-bit floats, which are good to about a metre. */
const SLACK_KM = 0.005;

test('case, accents and spaces never change the answer', () => {
  const retypings = [
    (text: string) => text.toUpperCase(),
    (text: string) => text.toLowerCase(),
    (text: string) => text.normalize('NFD'),
    (text: string) => text.normalize('NFD').replace(/\p{M}/gu, ''),
    (text: string) => `  ${text.replaceAll(' ', ' \u00a0').replaceAll(',', ' ,')}\t`,
  ];
  fc.assert(
    fc.property(anyPlace, fc.integer({ min: 2, max: 60 }), ({ label }, length) => {
      const typed = label.slice(0, length);
      const answer = gazetteer.find(typed);
      for (const retype of retypings) expect(gazetteer.find(retype(typed))).toEqual(answer);
    }),
    seeded(500),
  );
});

test('a label typed back comes first, and no two labels are alike', () => {
  fc.assert(
    fc.property(anyPlace, ({ label }) => {
      const labels = gazetteer.find(label).map((place) => place.label);
      expect(nameKey(labels[0]!)).toBe(nameKey(label));
      expect(new Set(labels).size).toBe(labels.length);
    }),
    seeded(2000),
  );
});

test('any text gets an answer', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
      expect(gazetteer.find(text).length).toBeLessThanOrEqual(8);
    }),
    seeded(500),
  );
});

test('nearest and around equal a search of every place', () => {
  expect(everywhere.length).toBeGreaterThan(200_000);
  fc.assert(
    fc.property(anyPoint, (point) => {
      const distances = everywhere.map((place) => haversineKm(place, point));
      const least = distances.reduce((a, b) => Math.min(a, b));
      expect(haversineKm(gazetteer.nearest(point), point) - least).toBeLessThan(SLACK_KM);

      const within = (km: number) => distances.filter((distance) => distance <= km).length;
      const found = gazetteer.around(point, 50).length;
      expect(found).toBeGreaterThanOrEqual(within(50 - SLACK_KM));
      expect(found).toBeLessThanOrEqual(within(50 + SLACK_KM));
    }),
    seeded(60),
  );
});

test('every place has a known zone, and a currency that an offer may use', () => {
  for (const timeZone of new Set(everywhere.map((place) => place.timeZone))) {
    expect(() => new Intl.DateTimeFormat('en', { timeZone }), timeZone).not.toThrow();
  }
  for (const code of new Set(everywhere.map((place) => place.countryCode))) {
    expect(currencyField.safeParse(countryCurrency(code)).success, code).toBe(true);
  }
});

const KREUZBERG = { lat: 52.4997, lng: 13.4034 };

test.each([
  [KREUZBERG, 'Kreuzberg, Berlin', 'Kreuzberg, Berlin'],
  [KREUZBERG, ' kreuzberg ,berlin, Berlin', 'Kreuzberg, Berlin'],
  [KREUZBERG, 'Oranienstraße 12, Kreuzberg, Berlin, Germany', 'Kreuzberg, Berlin, Germany'],
  [KREUZBERG, 'Oranienstraße, Berlin', 'Berlin'],
  [KREUZBERG, 'Oranienstraße 12, 10999 Berlin', 'Kreuzberg'],
  [KREUZBERG, 'Oranienstraße 12, Germany', 'Kreuzberg'],
  [KREUZBERG, 'Paris', 'Kreuzberg'],
  [KREUZBERG, '', 'Kreuzberg'],
  [{ lat: 48.137, lng: 11.575 }, 'Marienplatz 1, München', 'München'],
  [{ lat: 43.657, lng: -70.259 }, '12 Oak Street, Portland, ME, 04101', 'Portland, ME'],
])('at %j, the public label for "%s" is "%s"', (point, typed, label) => {
  expect(gazetteer.areaLabelFor(point, typed)).toBe(label);
  expect(gazetteer.areaLabelFor(point, label)).toBe(label);
});
