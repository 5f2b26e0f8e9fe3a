import type { SavedPet } from '@nearpaw/domain';
import { keepingOwnTimes, priceWallStay, suggestPets, usualWallStay } from '.';

const timeZone = 'Europe/Berlin';
const now = new Date('2027-03-01T09:00:00Z');
const rate = { unit: 'per_night', priceCents: 3000, currency: 'EUR' } as const;

function wall(start: string, end: string) {
  const edge = (text: string) => ({ day: text.slice(0, 10), time: text.slice(11) });
  return { start: edge(start), end: edge(end) };
}
const price = (start: string, end: string) =>
  priceWallStay(wall(start, end), { rate, timeZone, petCount: 1, now });

test('73 hours across the end of summer time are 3 nights', () => {
  expect(price('2027-10-29 10:00', '2027-11-01 10:00')).toMatchObject({
    stay: { startAt: new Date('2027-10-29T08:00Z'), endAt: new Date('2027-11-01T09:00Z') },
    quote: { units: 3 },
  });
});

test.each([
  ['2027-03-28 02:30', '2027-03-29 10:00', 'start', /clocks go forward/],
  ['2027-03-27 10:00', '2027-03-28 02:00', 'end', /clocks go forward/],
  ['2027-03-01 11:45', '2027-03-02 10:00', 'start', /at least 2 hours/],
  ['2027-03-05 10:00', '2027-03-05 18:00', 'end', /at least one night/],
  ['2027-03-05 10:00', '2027-03-05 09:00', 'end', /after the start/],
])('%s to %s is refused under the %s', (start, end, field, message) => {
  expect(price(start, end)).toEqual({ errors: { [field]: expect.stringMatching(message) } });
});

test('new days keep only the times that the owner chose', () => {
  const usual = (startDate: string, endDate: string) =>
    usualWallStay({ startDate, endDate }, 'per_night', timeZone, now)!;
  const today = usual('2027-03-01', '2027-03-02');
  expect(today).toEqual(wall('2027-03-01 12:30', '2027-03-02 10:00'));
  const own = wall('2027-03-01 12:30', '2027-03-02 17:00');
  expect(keepingOwnTimes(usual('2027-03-08', '2027-03-09'), own, today)).toEqual(
    wall('2027-03-08 10:00', '2027-03-09 17:00'),
  );
});

test('a searched animal stands for a saved pet only when there is no doubt', () => {
  const pets = ['dog', 'cat', 'cat'].map((type, id) => ({ id: `${id}`, type }) as SavedPet);
  const animals = (['dog', 'cat', 'bird'] as const).map((type) => ({ type, count: 1 }));
  expect(suggestPets({ petIds: [], animals }, pets)).toEqual({
    petIds: ['0'],
    unsaved: [{ type: 'bird', count: 1 }],
  });
  expect(suggestPets({ petIds: ['1'], animals }, pets).petIds).toEqual(['1', '0', '2']);
});
