import {
  DEFAULT_RADIUS_KM,
  SERVICES,
  publicPoint,
  wallReading,
  type Animal,
  type DayRange,
  type Place,
  type SearchSort,
  type ServiceKind,
} from '@nearpaw/domain';

export type SearchSpot = Pick<Place, 'label' | 'lat' | 'lng' | 'timeZone'>;

/** Unsaved animals of one type. The weight is that of the heaviest. */
export interface AnimalGroup extends Animal {
  count: number;
}

/** Who needs which care, and when: the part of a search that a profile and a booking carry on. */
export interface CareNeed {
  /** Only ids, so that a saved pet always brings its current weight. */
  petIds: string[];
  /** At most one group for each type. */
  animals: AnimalGroup[];
  service?: ServiceKind;
  dates?: DayRange;
  /** Unset means one a day. */
  visits?: number;
}

export const RESULT_VIEWS = ['list', 'map'] as const;
export type ResultView = (typeof RESULT_VIEWS)[number];

export interface SearchFilters extends CareNeed {
  place?: SearchSpot;
  radiusKm: number;
  sort: SearchSort;
  view: ResultView;
}

export const NO_FILTERS: SearchFilters = {
  petIds: [],
  animals: [],
  radiusKm: DEFAULT_RADIUS_KM,
  sort: 'distance',
  view: 'list',
};

/** Rounds to the public grid, so that no link, request or saved search holds an exact position. */
export function spotOf({ label, lat, lng, timeZone }: SearchSpot): SearchSpot {
  return { label, ...publicPoint({ lat, lng }), timeZone };
}

export const withPlace = (filters: SearchFilters, place: SearchSpot): SearchFilters => ({
  ...filters,
  place: spotOf(place),
});

export const isPerVisit = (service: ServiceKind | undefined): boolean =>
  service !== undefined && SERVICES[service].unit === 'per_visit';

/** The owner's own number of visits, where it has a bearing on the price. */
export const chosenVisits = ({ service, dates, visits }: CareNeed): number | undefined =>
  dates && isPerVisit(service) ? visits : undefined;

export const withoutDates = (filters: SearchFilters): SearchFilters => ({
  ...filters,
  dates: undefined,
  visits: undefined,
});

export const todayAt = (place: SearchSpot, now: Date): string =>
  wallReading(now, place.timeZone).day;

/** Drops dates whose first day is over in the searched place. */
export function withoutPastDates(filters: SearchFilters, now: Date): SearchFilters {
  const { place, dates } = filters;
  return place && dates && dates.startDate < todayAt(place, now) ? withoutDates(filters) : filters;
}

/** Keeps where the owner looks and how results are shown. */
export function clearedFilters({ place, sort, view }: SearchFilters): SearchFilters {
  return { ...NO_FILTERS, place, sort, view };
}
