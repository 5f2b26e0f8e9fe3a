import { searchQueryText, type SearchFix } from '@nearpaw/domain';
import { chosenVisits, withoutDates, type SearchFilters } from './filters';
import { editAnimalGroup, togglePet, type HouseholdMember } from './household';

/** The server's query string; undefined while there is no place to search. */
export function queryOf(filters: SearchFilters, household: HouseholdMember[]): string | undefined {
  const { place, radiusKm, service, dates, sort } = filters;
  if (!place) return undefined;
  return searchQueryText({
    lat: place.lat,
    lng: place.lng,
    radiusKm,
    service,
    // Dates, not instants: the server gives each service its own hours.
    ...(dates && { ...dates, timeZone: place.timeZone }),
    visits: chosenVisits(filters),
    sort,
    pet: household,
  });
}

/** The filters after a suggestion, given the household whose search produced it. */
export function withFix(
  filters: SearchFilters,
  household: HouseholdMember[],
  fix: SearchFix,
): SearchFilters {
  switch (fix.filter) {
    case 'radius':
      return { ...filters, radiusKm: fix.radiusKm };
    case 'service':
      return { ...filters, service: fix.service };
    case 'dates':
      return withoutDates(filters);
    case 'pet': {
      const member = household[fix.petIndex];
      if (member?.pet) return togglePet(filters, member.pet.id);
      const group = filters.animals.find(({ type }) => type === member?.type);
      return group ? editAnimalGroup(filters, group.type, { count: group.count - 1 }) : filters;
    }
  }
}
