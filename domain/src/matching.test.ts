import fc from 'fast-check';
import { expect, it } from 'vitest';
import { offerLimits, takesAnimal, takesHousehold, type Animal, type PetLimits } from './matching';
import { PET_TYPES } from './pets';

it('takes a dog, or a dog and a cat, for walks but not for boarding narrowed to cats', () => {
  const profile: PetLimits = { petTypes: ['dog', 'cat'], maxWeightKg: 40 };
  const offers = [offerLimits(profile, {}), offerLimits(profile, { petTypes: ['cat'] })];
  const taken = (...household: Animal[]) => offers.map((offer) => takesHousehold(offer, household));
  expect(taken({ type: 'dog' })).toEqual([true, false]);
  expect(taken({ type: 'dog' }, { type: 'cat' })).toEqual([true, false]);
  expect(taken({ type: 'cat' })).toEqual([true, true]);
});

it('takes a pet at the weight limit or of unknown weight, and none above', () => {
  const taken = (weightKg?: number) =>
    takesAnimal({ petTypes: ['dog'], maxWeightKg: 10 }, { type: 'dog', weightKg });
  expect([10, undefined, 10.1].map(taken)).toEqual([true, true, false]);
});

it('lets an offer narrow the profile, and never widen it', () => {
  const kg = fc.integer({ min: 1, max: 100 });
  const limits = fc.record({ petTypes: fc.subarray([...PET_TYPES]), maxWeightKg: kg });
  const animal = fc.record({ type: fc.constantFrom(...PET_TYPES), weightKg: kg });
  fc.assert(
    fc.property(limits, limits, animal, (profile, offer, pet) => {
      expect(takesAnimal(offerLimits(profile, offer), pet)).toBe(
        takesAnimal(profile, pet) && takesAnimal(offer, pet),
      );
    }),
  );
});
