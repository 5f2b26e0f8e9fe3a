import { z } from 'zod';
import { accept, dayField, instantField, pageQuery, reading, refuse, type Checked } from './fields';
import { latField, lngField, searchRadiusField } from './geo';
import type { Animal } from './matching';
import { MAX_HOUSEHOLD, PET_TYPES } from './pets';
import { serviceKindField } from './services';
import { MAX_STAY_DAYS, visitsField } from './stay';
import { DAY_MS, timeZoneField } from './wallClock';
import { readWeightKg } from './weight';

export const DEFAULT_RADIUS_KM = 10;

export const SEARCH_SORTS = ['distance', 'rating'] as const;
export type SearchSort = (typeof SEARCH_SORTS)[number];

/** Reads `dog` or `dog:12`. */
export function readAnimal(text: string): Checked<Animal> {
  const [name = '', ...weight] = text.split(':');
  const type = PET_TYPES.find((known) => known === name.trim().toLowerCase());
  if (!type) return refuse(`Pet type must be one of ${PET_TYPES.join(', ')}.`);
  if (weight.length === 0) return accept({ type });
  const weightKg = readWeightKg(weight.join(':'));
  return weightKg.ok ? accept({ type, weightKg: weightKg.value }) : weightKg;
}

export const animalText = ({ type, weightKg }: Animal): string =>
  weightKg === undefined ? type : `${type}:${weightKg}`;

function readHousehold(input: string | string[]): Checked<Animal[]> {
  const texts = [input].flat();
  if (texts.length > MAX_HOUSEHOLD) return refuse(`A search takes at most ${MAX_HOUSEHOLD} pets.`);
  const household: Animal[] = [];
  for (const animal of texts.map(readAnimal)) {
    if (!animal.ok) return animal;
    household.push(animal.value);
  }
  return accept(household);
}

const tidy = (input: unknown): unknown =>
  typeof input === 'string' ? input.trim().toLowerCase() : input;

const searchFields = pageQuery.extend({
  lat: latField,
  lng: lngField,
  radiusKm: searchRadiusField.default(DEFAULT_RADIUS_KM),
  pet: z
    .union([z.string(), z.array(z.string())])
    .transform(reading(readHousehold))
    .default([]),
  service: z.preprocess(tidy, serviceKindField).optional(),
  /** Exact instants, the same for every service. */
  startAt: instantField.optional(),
  endAt: instantField.optional(),
  /**
   * Or calendar dates in the searched place's zone. Each service then gets its own hours
   * (`stayForDates`), so a service's count still equals the list that choosing it gives.
   */
  startDate: dayField.optional(),
  endDate: dayField.optional(),
  timeZone: timeZoneField.optional(),
  visits: visitsField.optional(),
  sort: z.preprocess(tidy, z.enum(SEARCH_SORTS, 'Sort by distance or rating.')).default('distance'),
});
export type SearchQuery = z.output<typeof searchFields>;

function datesProblem(query: SearchQuery): string | undefined {
  const { startAt, endAt, startDate, endDate, timeZone } = query;
  if (!startAt !== !endAt) return 'Give both startAt and endAt, or neither.';
  if (!startDate !== !endDate) return 'Give both startDate and endDate, or neither.';
  if (startAt && startDate) return 'Give either times or dates, not both.';
  if (startDate && !timeZone) return 'Dates need the timeZone of the searched place.';
  const length = Date.parse(endAt ?? endDate ?? '') - Date.parse(startAt ?? startDate ?? '');
  if (length < 0 || (startAt && length === 0)) return 'The end must be after the start.';
  if (length >= (MAX_STAY_DAYS + 1) * DAY_MS) {
    return `A stay can last at most ${MAX_STAY_DAYS} days.`;
  }
  return undefined;
}

export const searchQuery = searchFields.superRefine((query, ctx) => {
  const message = datesProblem(query);
  if (message) ctx.addIssue({ code: 'custom', message });
});

/** The query string that `searchQuery` reads back as the same search. */
export function searchQueryText({ pet = [], ...rest }: Partial<SearchQuery>): string {
  return [...Object.entries(rest), ...pet.map((animal) => ['pet', animalText(animal)] as const)]
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
}
