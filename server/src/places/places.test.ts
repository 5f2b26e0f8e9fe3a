import type { Place } from '@nearpaw/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { type Person, serverForSuite } from '../testing/testServer';

const server = serverForSuite();
let user: Person;
beforeAll(async () => void (user = await server.person()));

async function find(q: string, near = ''): Promise<Place[]> {
  const { status, body } = await user.get(`/places?q=${encodeURIComponent(q)}${near}`);
  expect(status).toBe(200);
  return body.items;
}

const BERLIN = 'Berlin, Germany';
const LONDON = 'London, England, United Kingdom';
const MUNICH = 'Munich, Bavaria, Germany';
const NEW_YORK = 'New York City, New York, United States';
const PORTLAND = 'Portland, Maine, United States';
const ST_LOUIS = 'St. Louis, Missouri, United States';

describe('a name', () => {
  test.each([
    ['tromso', 'Tromsø, Norway'],
    ['lodz', 'Łódź, Łódź Voivodeship, Poland'],
    ['munchen', MUNICH],
    ['muenchen', MUNICH],
    ['Munich', MUNICH],
    ['zuerich', 'Zürich, Switzerland'],
    ['NYC', NEW_YORK],
    ['n.y.c.', NEW_YORK],
    ['東京', 'Tokyo, Japan'],
    ['Москва', 'Moscow, Russia'],
    ['st louis', ST_LOUIS],
    ['saint louis', ST_LOUIS],
    ['St. Louis', ST_LOUIS],
    ['  BERLIN!, 🐶', BERLIN],
    ['98103', 'Seattle, Washington 98103, United States'],
    ['98103-1234', 'Seattle, Washington 98103, United States'],
    ['02108', 'Boston, Massachusetts 02108, United States'],
    ['san fr', 'San Francisco, California, United States'],
    ['Portland', 'Portland, Oregon, United States'],
    ['Portland, ME', PORTLAND],
    ['portland maine', PORTLAND],
    ['Portland, Mai', PORTLAND],
    ['Paris TX', 'Paris, Texas, United States'],
    ['London, UK', LONDON],
    ['London ON', 'London, Ontario, Canada'],
    ['Salem, IN', 'Salem, Indiana, United States'],
    ['Victor IA', 'Victor, Iowa, United States'],
    ['München, Deutschland', MUNICH],
    ['Guildford, Surrey', 'Guildford, England, United Kingdom'],
    ['Kreuzberg, Berlin', 'Kreuzberg, Berlin, Germany'],
    ['Brooklyn, NYC', 'Brooklyn, New York, United States'],
    ['Surry Hills NSW', 'Surry Hills, Sydney, New South Wales, Australia'],
    ['Shibuya', 'Shibuya, Tokyo, Japan'],
  ])('%s finds %s first, and so does that label', async (q, label) => {
    const [place] = await find(q);
    expect(place).toMatchObject({ label });
    expect(place).not.toHaveProperty('matched');
    expect((await find(label))[0]).toEqual(place);
  });

  test('a place comes with its position, zone and country', async () => {
    expect((await find('98103'))[0]).toEqual({
      label: 'Seattle, Washington 98103, United States',
      name: 'Seattle',
      lat: expect.closeTo(47.67, 1),
      lng: expect.closeTo(-122.34, 1),
      timeZone: 'America/Los_Angeles',
      countryCode: 'US',
    });
  });

  test('Springfield gives several, each with its region and country', async () => {
    const labels = (await find('Springfield')).map(({ label }) => label);
    expect(new Set(labels).size).toBe(8);
    for (const label of labels) expect(label).toMatch(/^Springfield, .+, .+/);
  });

  test('a namesake nearby outranks a larger one far away', async () => {
    expect((await find('Portland', '&lat=43.9&lng=-70'))[0]?.label).toBe(PORTLAND);
  });

  test('an exact name outranks a larger place that only starts with it', async () => {
    const names = (await find('Kansas')).map(({ name }) => name);
    expect(names[0]).toBe('Kansas');
    expect(names).toContain('Kansas City');
  });

  test("a place's own name outranks another's old one", async () => {
    const labels = (await find('Williamsburg')).slice(0, 2).map(({ label }) => label);
    expect(labels).toContain('Williamsburg, Virginia, United States');
  });

  test('one letter gives large places that start with it', async () => {
    const names = (await find('s')).map(({ name }) => name);
    expect(names).toContain('Shanghai');
    for (const name of names) expect(name).toMatch(/^S/);
  });
});

describe('an address', () => {
  const SEATTLE = 'Seattle, Washington 98109, United States';
  test.each([
    ['12 Oak Street, Portland, ME', PORTLAND, 'town'],
    ['12 oak street portland me', PORTLAND, 'town'],
    ['12 Oak Street, Apt 4, Portland, Maine, USA', PORTLAND, 'town'],
    ['12 Oak Street, Portl', 'Portland, Oregon, United States', 'town'],
    ['12 Oak St Paris TX', 'Paris, Texas, United States', 'town'],
    ['12 Oak St St Louis MO', ST_LOUIS, 'town'],
    ['Oranienstraße 12, 10999 Berlin', BERLIN, 'town'],
    ['Oranienstraße 12, Kreuzberg, Berlin', 'Kreuzberg, Berlin, Germany', 'town'],
    ['Oranienstraße Berlin', BERLIN, 'town'],
    ['Via Roma 1, 20121 Milano MI', 'Milan, Lombardy, Italy', 'town'],
    ['221B Baker Street London NW1 6XE', LONDON, 'town'],
    ['400 Broad St, Seattle, WA 98109', SEATTLE, 'postcode'],
    ['400 Broad St Seattle WA 98109-4607 USA', SEATTLE, 'postcode'],
    ['400 Broad St 98109', SEATTLE, 'postcode'],
    // Each of these numbers is also a US postcode, of somewhere else.
    ['Invalidenstr. 12, 10115 Berlin', BERLIN, 'town'],
    ['12 rue de Rivoli, 75001 Paris', 'Paris, Île-de-France, France', 'town'],
    ['12 rue de Rivoli, Paris 75001', 'Paris, Île-de-France, France', 'town'],
    ['12345 Main St, Dallas, TX', 'Dallas, Texas, United States', 'town'],
    ['12 Oak Street, Portland, ME 98103', PORTLAND, 'town'],
  ])('%s resolves to %s', async (q, label, matched) => {
    expect((await find(q))[0]).toMatchObject({ label, matched });
  });

  test.each([
    '12 Oxford Street',
    '12 rue de Rivoli',
    '12 Oak St, Nowhereville, Oregon',
    '12 Oak St, Tokyo, Vermont',
  ])('%s names no town, and none is guessed', async (q) => {
    expect(await find(q)).toEqual([]);
  });
});

describe('odd input', () => {
  test.each(['', '   ', '?!,', '🐶', 'x'.repeat(200)])('%j finds nothing', async (q) => {
    expect(await find(q)).toEqual([]);
  });

  test('no q is an empty list', async () => {
    expect((await user.get('/places')).body).toEqual({ items: [], nextCursor: null });
  });

  test.each([
    [`/places?q=${'x'.repeat(201)}`, /at most 200/],
    ['/places?q=a&lat=91&lng=0', /Latitude/],
    ['/places/nearest?lat=0', /Longitude/],
  ])('%s is refused with its cause', async (url, cause) => {
    expect(await user.get(url)).toEqual({
      status: 400,
      body: { message: expect.stringMatching(cause) },
    });
  });

  test('look-ups need a session', async () => {
    expect((await server.client().get('/places?q=berlin')).status).toBe(401);
  });
});

test.each([
  [52.5, 13.41, { name: 'Kreuzberg', timeZone: 'Europe/Berlin', currency: 'EUR' }],
  [35.66, 139.7, { timeZone: 'Asia/Tokyo', countryCode: 'JP', currency: 'JPY' }],
  // Either side of a border between zones.
  [38.88, -6.97, { timeZone: 'Europe/Madrid', countryCode: 'ES' }],
  [38.88, -7.16, { timeZone: 'Europe/Lisbon', countryCode: 'PT' }],
  [-16.8, 179.98, { timeZone: 'Pacific/Fiji', currency: 'FJD' }],
  [-16.8, -179.98, { timeZone: 'Pacific/Fiji', currency: 'FJD' }],
  [90, 0, { name: 'Longyearbyen' }],
  [-90, 0, { countryCode: 'AQ' }],
  [0, -140, { timeZone: 'Etc/GMT+9' }],
])('the place nearest (%d, %d) is %j', async (lat, lng, expected) => {
  expect((await user.get(`/places/nearest?lat=${lat}&lng=${lng}`)).body).toMatchObject(expected);
});
