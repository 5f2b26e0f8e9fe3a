import { useRef, useState, type ReactNode } from 'react';
import type { PlaceFieldHandle } from '@/components/places';
import { Screen } from '@/components/ui';
import { useCaregiverSearch } from '@/hooks/useCaregiverSearch';
import { usePrefetch } from '@/hooks/usePrefetch';
import { useSavedPets } from '@/hooks/useSavedPets';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { householdOf, queryOf, withPlace, type SearchFilters } from '@/lib/search';
import { ChosenFilters } from './ChosenFilters';
import { NoMatches } from './NoMatches';
import { PetTiles } from './PetTiles';
import { PlacePrompt } from './PlacePrompt';
import { RefineSheet, type RefinePane } from './RefineSheet';
import { Results } from './Results';
import { ResultsBar } from './ResultsBar';
import { SearchHeader } from './SearchHeader';
import { LoadFailed, ResultBones } from './SearchStates';
import { ServiceTiles } from './ServiceTiles';

interface Props {
  filters: SearchFilters;
  edit: EditFilters;
}

export function SearchView({ filters, edit }: Props): ReactNode {
  const { data: pets, error: petsError, refetch: refetchPets } = useSavedPets();
  const [sheet, setSheet] = useState({ open: false, pane: 'dates' as RefinePane });
  const field = useRef<PlaceFieldHandle>(null);
  const { place, petIds, animals, service } = filters;

  const household = householdOf({ petIds, animals }, pets ?? []);
  // Searching without the chosen pets would list caregivers who can't take them.
  const awaitsPets = petIds.length > 0 && !pets;
  const query = awaitsPets ? undefined : queryOf(filters, household);
  const search = useCaregiverSearch(query, service);
  const { outdated } = search;
  const findings = query ? search.findings : undefined;
  const error = awaitsPets ? petsError : search.error;
  usePrefetch(findings !== undefined);

  const refresh = (): void => {
    void refetchPets();
    if (query) search.refresh();
  };

  function inPlaceOfResults(): ReactNode {
    if (!place) return <PlacePrompt field={field} edit={edit} />;
    if (findings) return <NoMatches {...{ findings, outdated, household, edit }} />;
    return error ? <LoadFailed error={error} onRetry={refresh} /> : <ResultBones />;
  }

  return (
    <Screen
      scroll={false}
      header={
        <SearchHeader
          place={place}
          household={household}
          onPlace={(spot) => edit((now) => withPlace(now, spot))}
          field={field}
          refreshing={search.refreshing}
          onRefresh={refresh}
        />
      }
    >
      <Results
        filters={filters}
        search={{ ...search, findings, refresh }}
        empty={inPlaceOfResults()}
      >
        <PetTiles
          {...{ petIds, animals, outdated, edit }}
          pets={pets}
          counts={findings?.counts.petTypes}
          total={findings?.total}
        />
        <ServiceTiles {...{ service, outdated, edit }} counts={findings?.counts.services} />
        {place && (
          <>
            <ChosenFilters
              {...{ filters, household, edit }}
              onOpen={(pane) => setSheet({ open: true, pane })}
            />
            <ResultsBar
              total={findings?.total}
              loading={findings ? outdated : !error}
              sort={filters.sort}
              view={filters.view}
              edit={edit}
            />
          </>
        )}
      </Results>
      {place && (
        <RefineSheet
          {...sheet}
          {...{ place, filters, household, edit }}
          total={outdated ? undefined : findings?.total}
          onClose={() => setSheet((now) => ({ ...now, open: false }))}
        />
      )}
    </Screen>
  );
}
