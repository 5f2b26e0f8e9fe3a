import { searchQueryText, type SavedPet, type SearchFix } from '@nearpaw/domain';
import { chosenVisits, withoutDates, type SearchFilters } from './filters';
import { editAnimalGroup, householdOf, togglePet, type HouseholdMember } from './household';

/** Searching without the chosen pets would list caregivers who can't take them. */
export const awaitsPets = ({ petIds }: SearchFilters, pets: SavedPet[] | undefined): boolean =>
  petIds.length > 0 && !pets;

/** The server's query string; undefined until there is a place, and the chosen pets have loaded. */
export function queryOf(filters: SearchFilters, pets: SavedPet[] | undefined): string | undefined {
  const { place, radiusKm, service, dates, sort } = filters;
  if (!place || awaitsPets(filters, pets)) return undefined;
  return searchQueryText({
    lat: place.lat,
    lng: place.lng,
    radiusKm,
    service,
    // Dates, not instants: the server gives each service its own hours.
    ...(dates && { ...dates, timeZone: place.timeZone }),
    visits: chosenVisits(filters),
    sort,
    pet: householdOf(filters, pets ?? []),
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
