import type { PublicOffer, SavedPet } from '@nearpaw/domain';
import { misfitText, offersInOrder, searchedQuote } from './offerFit';
import type { CareNeed, HouseholdMember } from './search';

const offer = (change: Partial<PublicOffer>): PublicOffer => ({
  id: 'offer',
  kind: 'boarding',
  unit: 'per_night',
  priceCents: 3000,
  currency: 'EUR',
  petTypes: ['dog', 'cat'],
  maxWeightKg: 12,
  ...change,
});

const biscuit: HouseholdMember = {
  type: 'dog',
  weightKg: 12,
  pet: { name: 'Biscuit' } as SavedPet,
};

test('the searched service leads, then the services that take the household', () => {
  const offers = [
    offer({ kind: 'walk' }),
    offer({ kind: 'home_visit', petTypes: ['cat'] }),
    offer({ kind: 'boarding', maxWeightKg: 5 }),
    offer({ kind: 'daycare' }),
  ];
  const kinds = offersInOrder(offers, 'home_visit', [biscuit]).map(({ kind }) => kind);
  expect(kinds).toEqual(['home_visit', 'daycare', 'walk', 'boarding']);
});

test.each<[Partial<PublicOffer>, HouseholdMember[], string | undefined]>([
  [{}, [biscuit, { type: 'cat' }], undefined],
  [{ maxWeightKg: 11.9 }, [biscuit], 'Doesn’t take Biscuit (12 kg)'],
  [{ petTypes: ['cat'] }, [biscuit, { type: 'cat' }], 'Doesn’t take Biscuit (no dogs)'],
  [
    {},
    [{ type: 'bird' }, { type: 'bird' }, { type: 'dog', weightKg: 30 }],
    'Doesn’t take birds or dogs of 30 kg',
  ],
])('an offer limited to %j names whom it leaves out', (limits, household, text) => {
  expect(misfitText(offer(limits), household)).toBe(text);
});

describe('the total for the searched dates', () => {
  const need: CareNeed = {
    petIds: [],
    animals: [],
    service: 'boarding',
    dates: { startDate: '2030-03-29', endDate: '2030-04-01' },
  };
  const total = (change: Partial<PublicOffer>, now = '2030-03-01T00:00Z') =>
    searchedQuote(offer(change), need, [biscuit, { type: 'cat' }], 'Europe/Berlin', new Date(now))
      ?.totalCents;

  test('counts every pet and night, and the fee', () => {
    expect(total({})).toBe(19_800);
  });

  test('is left out where that stay can’t be had', () => {
    expect(total({ kind: 'overnight' })).toBeUndefined();
    expect(total({ petTypes: ['cat'] })).toBeUndefined();
    expect(total({}, '2030-04-02T00:00Z')).toBeUndefined();
  });
});
