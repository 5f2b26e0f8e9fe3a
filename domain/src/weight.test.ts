import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readWeightKg, toGrams, weightField } from './weight';

it.each([
  ['4,5', 4.5],
  ['4.5', 4.5],
  [' 4.5 kg', 4.5],
  ['4,5 Kilos', 4.5],
  ['４．５', 4.5],
  [',5', 0.5],
  ['900 g', 0.9],
  ['1,200 g', 1.2],
  ['1 200 grams', 1.2],
  ['1.200 kg', 1.2],
  ['10 lbs.', 4.536],
  [0.1, 0.1],
  [100, 100],
])('reads %j as %d kg', (input, value) => {
  expect(readWeightKg(input)).toEqual({ ok: true, value });
});

it.each([0, '0', '-3', 0.09, 100.001, '250 lb', NaN])('refuses %j as out of range', (input) => {
  expect(readWeightKg(input)).toEqual({ ok: false, message: 'Weight must be from 0.1 to 100 kg.' });
});

it.each(['', 'heavy', '4,5,6', '2 stone', '1e1', '4-5'])('refuses %j as no weight', (input) => {
  expect(weightField.safeParse(input).error?.issues[0]?.message).toContain('such as 4.5');
});

it('keeps every gram, however the weight is written', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 100_000 }), (grams) => {
      const kg = grams / 1000;
      for (const input of [kg, `${kg}`, `${kg} KG`.replace('.', ','), `${grams}g`]) {
        expect(toGrams(weightField.parse(input))).toBe(grams);
      }
    }),
  );
});
