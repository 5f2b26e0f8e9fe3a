import { z } from 'zod';
import { accept, reading, refuse, type Checked } from './fields';

export const MIN_WEIGHT_KG = 0.1;
export const MAX_WEIGHT_KG = 100;

const GRAMS_PER_UNIT: [RegExp, number][] = [
  [/^(kgs?|kilos?|kilogram(me?)?s?)?$/, 1000],
  [/^(g|gram(me?)?s?)$/, 1],
  [/^(lbs?|pounds?)$/, 453.59237],
];

/** No pet weighs 1.2 g, so the separator in `1,200 g` marks thousands. */
const THOUSANDS_OF_GRAMS = /^(\d{1,2})[., ](\d{3}\s*g)/;

export const toGrams = (kg: number): number => Math.round(kg * 1000);

function inRange(grams: number): Checked<number> {
  return grams >= MIN_WEIGHT_KG * 1000 && grams <= MAX_WEIGHT_KG * 1000
    ? accept(Math.round(grams) / 1000)
    : refuse(`Weight must be from ${MIN_WEIGHT_KG} to ${MAX_WEIGHT_KG} kg.`);
}

/** Reads `4.5`, `4,5`, ` 4.5 kg`, `900 g` or `10 lb` as kilograms, to the gram. */
export function readWeightKg(input: number | string): Checked<number> {
  if (typeof input === 'number') return inRange(input * 1000);
  const text = input.normalize('NFKC').trim().toLowerCase().replace(THOUSANDS_OF_GRAMS, '$1$2');
  const [, amount, unit = ''] = /^(-?(?:\d+[.,]?\d*|[.,]\d+))\s*([a-z]*)\.?$/.exec(text) ?? [];
  const grams = GRAMS_PER_UNIT.find(([name]) => name.test(unit))?.[1];
  if (amount === undefined || grams === undefined) {
    return refuse('Enter the weight as a number of kilograms, such as 4.5.');
  }
  return inRange(Number(amount.replace(',', '.')) * grams);
}

export const weightField = z
  .union([z.number(), z.string().max(30)], 'Enter the weight in kilograms, such as 4.5.')
  .transform(reading(readWeightKg));
