import { MAX_RADIUS_KM, PET_WORDS, SERVICES, SERVICE_KINDS } from '@nearpaw/domain';
import { searchQueryText } from '@nearpaw/domain';
import type { Animal, SearchFix, SearchQuery, Suggestion } from '@nearpaw/domain';
import type { Database } from '../db/database';
import { countAlternatives } from './countAlternatives';
import type { Criteria, Matches } from './matcher';

const WIDER_RADII_KM = [5, 10, 25, MAX_RADIUS_KM];
const MAX_SUGGESTIONS = 4;

const NO_DATES = {
  startAt: undefined,
  endAt: undefined,
  startDate: undefined,
  endDate: undefined,
  timeZone: undefined,
};

/** Leaving a pet out can help only if it is the one of its type, or heavier than all the rest. */
function pivotalPets(household: Animal[]): { pet: Animal; petIndex: number; rest: Animal[] }[] {
  return household
    .map((pet, petIndex) => ({ pet, petIndex, rest: household.toSpliced(petIndex, 1) }))
    .filter(
      ({ pet, rest }) =>
        rest.every(({ type }) => type !== pet.type) ||
        rest.every(({ weightKg = 0 }) => weightKg < (pet.weightKg ?? 0)),
    );
}

function petName({ type, weightKg }: Animal, rest: Animal[]): string {
  const noun = type === 'other' ? 'other pet' : PET_WORDS[type].label.toLowerCase();
  return rest.some((other) => other.type === type) ? `${weightKg} kg ${noun}` : noun;
}

/** The best fix for each filter, in the order given, and only then the second best. */
function bestFirst(byFilter: Suggestion[][]): Suggestion[] {
  return byFilter
    .flatMap((fixes) =>
      fixes
        .filter(({ total }) => total > 0)
        .sort((a, b) => b.total - a.total)
        .map((fix, rank) => ({ fix, rank })),
    )
    .sort((a, b) => a.rank - b.rank)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ fix }) => fix);
}

/** One-filter changes to a search that found nobody, those that give up least first. */
export async function suggestFixes(
  database: Database,
  query: SearchQuery,
  criteria: Criteria,
  counts: Matches['counts'],
): Promise<Suggestion[]> {
  const pets = pivotalPets(query.pet);
  const { wider, withoutDates, households } = await countAlternatives(
    database,
    criteria,
    WIDER_RADII_KM.filter((km) => km > query.radiusKm),
    pets.map(({ rest }) => rest),
  );
  const fix = (
    total: number,
    words: string,
    change: SearchFix,
    filters: Partial<SearchQuery>,
  ): Suggestion => ({
    label: `${total} ${words}`,
    query: searchQueryText({ ...query, ...filters, cursor: undefined }),
    total,
    change,
  });
  return bestFirst([
    (wider ? [wider] : []).map(({ radiusKm, total }) =>
      fix(total, `within ${radiusKm} km`, { filter: 'radius', radiusKm }, { radiusKm }),
    ),
    SERVICE_KINDS.map((service) => {
      const total = counts.services[service];
      const words = `${total === 1 ? 'offers' : 'offer'} ${SERVICES[service].label.toLowerCase()}`;
      return fix(total, words, { filter: 'service', service }, { service });
    }),
    [fix(withoutDates ?? 0, 'on other dates', { filter: 'dates' }, NO_DATES)],
    pets.map(({ pet, petIndex, rest }, index) => {
      const words = `without the ${petName(pet, rest)}`;
      return fix(households[index] ?? 0, words, { filter: 'pet', petIndex }, { pet: rest });
    }),
  ]);
}
