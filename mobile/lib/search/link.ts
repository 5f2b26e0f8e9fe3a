import {
  DEFAULT_RADIUS_KM,
  MAX_STAY_DAYS,
  SEARCH_SORTS,
  animalText,
  dayField,
  daysApart,
  idField,
  latField,
  lngField,
  readAnimal,
  searchRadiusField,
  serviceKindField,
  textField,
  timeZoneField,
  visitsField,
  type DayRange,
} from '@nearpaw/domain';
import type { ZodType } from 'zod';
import { NO_FILTERS, RESULT_VIEWS, spotOf } from './filters';
import type { CareNeed, SearchFilters, SearchSpot } from './filters';
import { groupAnimals, ungroupAnimals } from './household';

/** Route params are plain text, so that a link holds them as they are. */
export type CareNeedParams = Partial<
  Record<'pets' | 'animals' | 'service' | 'from' | 'to' | 'visits', string>
>;
export type SearchLinkParams = CareNeedParams &
  Partial<Record<'place' | 'lat' | 'lng' | 'zone' | 'km' | 'sort' | 'view', string>>;

const placeLabelField = textField('The place', 200, 1);

/** A repeated param arrives as an array, whatever its declared type. */
const textOf = (param: unknown): string => String(param ?? '').trim();
const wordOf = (param: unknown): string => textOf(param).toLowerCase();
const read = <T>(field: ZodType<T>, text: string): T | undefined => field.safeParse(text).data;

function datesFromParams({ from, to }: CareNeedParams): DayRange | undefined {
  const startDate = read(dayField, textOf(from));
  const endDate = read(dayField, textOf(to ?? from));
  if (!startDate || !endDate) return undefined;
  const days = daysApart(startDate, endDate);
  return days >= 0 && days <= MAX_STAY_DAYS ? { startDate, endDate } : undefined;
}

function spotFromParams(params: SearchLinkParams): SearchSpot | undefined {
  const lat = read(latField, textOf(params.lat));
  const lng = read(lngField, textOf(params.lng));
  if (lat === undefined || lng === undefined) return undefined;
  return spotOf({
    lat,
    lng,
    label: read(placeLabelField, textOf(params.place)) ?? `${lat.toFixed(2)}, ${lng.toFixed(2)}`,
    timeZone:
      read(timeZoneField, textOf(params.zone)) ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
}

/** Keeps whatever makes sense in a link and ignores the rest. */
export function careNeedFromParams(params: CareNeedParams = {}): CareNeed {
  const ids = textOf(params.pets)
    .split(',')
    .flatMap((id) => read(idField, id.trim()) ?? []);
  // A comma before a digit is a decimal one: `dog:4,5,cat`.
  const animals = textOf(params.animals)
    .split(/,(?!\d)/)
    .map(readAnimal)
    .flatMap((animal) => (animal.ok ? animal.value : []));
  const dates = datesFromParams(params);
  return {
    petIds: [...new Set(ids)],
    animals: groupAnimals(animals),
    service: read(serviceKindField, wordOf(params.service)),
    dates,
    visits: dates && read(visitsField, textOf(params.visits)),
  };
}

export function filtersFromParams(params: SearchLinkParams = {}): SearchFilters {
  return {
    ...careNeedFromParams(params),
    place: spotFromParams(params),
    radiusKm: read(searchRadiusField, textOf(params.km)) ?? DEFAULT_RADIUS_KM,
    sort: SEARCH_SORTS.find((sort) => sort === wordOf(params.sort)) ?? NO_FILTERS.sort,
    view: RESULT_VIEWS.find((view) => view === wordOf(params.view)) ?? NO_FILTERS.view,
  };
}

const setOnly = <T extends object>(params: T): T =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value)) as T;

export function careNeedParams(need: CareNeed): CareNeedParams {
  return setOnly({
    pets: need.petIds.join(','),
    animals: ungroupAnimals(need.animals).map(animalText).join(','),
    service: need.service,
    from: need.dates?.startDate,
    to: need.dates?.endDate,
    visits: need.dates && need.visits?.toString(),
  });
}

/** Defaults are left out, to keep links short. */
export function filterParams(filters: SearchFilters): SearchLinkParams {
  const place = filters.place && spotOf(filters.place);
  const unlessDefault = (key: 'radiusKm' | 'sort' | 'view'): string | undefined =>
    filters[key] === NO_FILTERS[key] ? undefined : String(filters[key]);
  return setOnly({
    place: place?.label,
    lat: place?.lat.toString(),
    lng: place?.lng.toString(),
    zone: place?.timeZone,
    ...careNeedParams(filters),
    km: unlessDefault('radiusKm'),
    sort: unlessDefault('sort'),
    view: unlessDefault('view'),
  });
}
