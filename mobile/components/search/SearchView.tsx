import { useMemo, useRef, useState, type ReactNode } from 'react';
import type { PlaceFieldHandle } from '@/components/places';
import { Screen } from '@/components/ui';
import { useCaregiverSearch } from '@/hooks/useCaregiverSearch';
import { useFilterTap } from '@/hooks/useFilterTap';
import { useLateFlag } from '@/hooks/useLateFlag';
import { usePrefetch } from '@/hooks/usePrefetch';
import { useSavedPets } from '@/hooks/useSavedPets';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { useStableCallback } from '@/hooks/useStableCallback';
import { awaitsPets, householdOf, queryOf, withPlace, type SearchFilters } from '@/lib/search';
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

  // The compiler leaves this one out, and a reply would then redraw the chips.
  const household = useMemo(
    () => householdOf({ petIds, animals }, pets ?? []),
    [petIds, animals, pets],
  );
  const query = queryOf(filters, pets);
  const tapFor = useFilterTap(filters, pets, edit);
  const search = useCaregiverSearch(query, service);
  const { outdated } = search;
  const findings = query ? search.findings : undefined;
  const error = awaitsPets(filters, pets) ? petsError : search.error;
  const total = outdated ? undefined : findings?.total;
  const slow = useLateFlag(findings ? outdated : Boolean(place) && !error);
  usePrefetch(findings !== undefined);

  const openSheet = (pane: RefinePane): void => setSheet({ open: true, pane });
  const refresh = useStableCallback(() => {
    void refetchPets();
    if (query) search.refresh();
  });

  function inPlaceOfResults(): ReactNode {
    if (!place) return <PlacePrompt field={field} edit={edit} />;
    if (findings) return <NoMatches {...{ findings, outdated, slow, household, edit }} />;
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
        {...{ filters, slow }}
        search={{ ...search, findings, refresh }}
        empty={inPlaceOfResults()}
      >
        <PetTiles
          {...{ petIds, animals, tapFor }}
          outdated={slow}
          pets={pets}
          counts={findings?.counts.petTypes}
        />
        <ServiceTiles {...{ service, tapFor }} outdated={slow} counts={findings?.counts.services} />
        {place && (
          <>
            <ChosenFilters {...{ filters, household, edit }} onOpen={openSheet} />
            <ResultsBar
              {...{ total, slow }}
              failed={!findings && Boolean(error)}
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
          total={total}
          onClose={() => setSheet((now) => ({ ...now, open: false }))}
        />
      )}
    </Screen>
  );
}
