import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DEFAULT_RADIUS_KM } from '@nearpaw/domain';
import { Chip, LeanView, Tap, Txt } from '@/components/ui';
import { petIcon, space } from '@/constants';
import type { EditFilters } from '@/hooks/useSearchFilters';
import {
  animalGroupText,
  chosenVisits,
  clearedFilters,
  countOf,
  datesText,
  editAnimalGroup,
  withoutDates,
} from '@/lib/search';
import type { HouseholdMember, SearchFilters } from '@/lib/search';
import type { RefinePane } from './RefineSheet';
import { SideScroll } from './SideScroll';

interface Actions {
  edit: EditFilters;
  onOpen: (pane: RefinePane) => void;
}

type ChipsProps = Actions &
  Pick<SearchFilters, 'dates' | 'visits' | 'animals' | 'radiusKm'> & { heaviestKg: number };

const Chips = memo(function Chips(props: ChipsProps) {
  const { dates, visits, animals, radiusKm, heaviestKg, edit, onOpen } = props;
  const described = animals.filter(({ count, weightKg }) => count > 1 || weightKg);
  const radiusSet = radiusKm !== DEFAULT_RADIUS_KM;
  return (
    <SideScroll contentContainerStyle={styles.chips}>
      <Chip
        icon="calendar-range"
        label={dates ? datesText(dates) : 'Dates'}
        spoken={dates && `Dates, ${datesText(dates)}`}
        selected={dates && true}
        onPress={() => onOpen('dates')}
        onRemove={dates && (() => edit(withoutDates))}
      />
      {visits !== undefined && (
        <Chip
          icon="repeat"
          label={countOf(visits, 'visit')}
          selected
          onPress={() => onOpen('dates')}
          onRemove={() => edit((now) => ({ ...now, visits: undefined }))}
        />
      )}
      {described.map((group) => (
        <Chip
          key={group.type}
          icon={petIcon[group.type]}
          label={animalGroupText(group)}
          selected
          onPress={() => onOpen('pets')}
          onRemove={() =>
            edit((now) => editAnimalGroup(now, group.type, { count: 1, weightKg: undefined }))
          }
        />
      ))}
      {described.length === 0 && (
        <Chip
          icon="weight"
          label={heaviestKg ? `${heaviestKg} kg` : 'Weight'}
          spoken={heaviestKg ? `Weight, ${heaviestKg} kg` : undefined}
          onPress={() => onOpen('pets')}
        />
      )}
      <Chip
        icon="map-marker-radius-outline"
        label={`${radiusKm} km`}
        spoken={`Radius, ${radiusKm} km`}
        selected={radiusSet || undefined}
        onPress={() => onOpen('radius')}
        onRemove={
          radiusSet ? () => edit((now) => ({ ...now, radiusKm: DEFAULT_RADIUS_KM })) : undefined
        }
      />
    </SideScroll>
  );
});

interface Props extends Actions {
  filters: SearchFilters;
  household: HouseholdMember[];
}

/** A chip for each filter of the sheet. One row, so that the results never jump. */
export function ChosenFilters({ filters, household, edit, onOpen }: Props): ReactNode {
  const { dates, animals, radiusKm, service } = filters;
  const heaviestKg = Math.max(0, ...household.map(({ weightKg = 0 }) => weightKg));
  const anySet =
    Boolean(household.length > 0 || service || dates) || radiusKm !== DEFAULT_RADIUS_KM;
  return (
    <LeanView role="group" aria-label="More filters" style={styles.row}>
      <Chips
        {...{ dates, animals, radiusKm, heaviestKg, edit, onOpen }}
        visits={chosenVisits(filters)}
      />
      {anySet && (
        <Tap label="Clear filters" onPress={() => edit(clearedFilters)} style={styles.clear}>
          <Txt variant="small" color="brand" bold>
            Clear
          </Txt>
        </Tap>
      )}
    </LeanView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  chips: { gap: space.xs + space.xxs, paddingLeft: space.md, paddingRight: space.xs },
  clear: { justifyContent: 'center', paddingLeft: space.sm, paddingRight: space.md },
});
