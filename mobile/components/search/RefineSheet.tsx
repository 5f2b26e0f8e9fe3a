import { useState, type ReactNode } from 'react';
import { readWeightKg } from '@nearpaw/domain';
import { Button, Sheet } from '@/components/ui';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { countOf, type HouseholdMember, type SearchFilters, type SearchSpot } from '@/lib/search';
import { DatesPane } from './DatesPane';
import { PetsPane, type TypedWeights } from './PetsPane';
import { RadiusPane } from './RadiusPane';

const PANES = {
  dates: {
    icon: 'calendar-range',
    title: 'Dates',
    subtitle: 'See who is free, and the whole price',
  },
  pets: { icon: 'weight', title: 'Pets and weight', subtitle: 'See only who takes them all' },
  radius: { icon: 'map-marker-radius-outline', title: 'Radius', subtitle: 'How far to look' },
} as const;
export type RefinePane = keyof typeof PANES;

interface Props {
  open: boolean;
  pane: RefinePane;
  place: SearchSpot;
  filters: SearchFilters;
  household: HouseholdMember[];
  /** Undefined until the search for the filters as they are now has answered. */
  total: number | undefined;
  edit: EditFilters;
  onClose: () => void;
}

function showLabel(total: number | undefined): string {
  if (total === undefined) return 'Show caregivers';
  return total === 0 ? 'No matches: see options' : `Show ${countOf(total, 'caregiver')}`;
}

/** Changes apply as they are made, so the button always says what the list behind holds. */
export function RefineSheet(props: Props): ReactNode {
  const { open, pane, place, filters, household, total, edit, onClose } = props;
  const [typed, setTyped] = useState<TypedWeights>({});
  const [checked, setChecked] = useState(false);

  const close = (): void => {
    setTyped({});
    setChecked(false);
    onClose();
  };
  const show = (): void => {
    const texts = filters.animals.map(({ type }) => typed[type]?.trim());
    if (texts.some((text) => text && !readWeightKg(text).ok)) setChecked(true);
    else close();
  };

  return (
    <Sheet
      {...PANES[pane]}
      open={open}
      onClose={close}
      footer={<Button label={showLabel(total)} onPress={show} />}
    >
      {pane === 'dates' && (
        <DatesPane {...{ place, filters, edit }} hasPets={household.length > 0} />
      )}
      {pane === 'radius' && <RadiusPane place={place} radiusKm={filters.radiusKm} edit={edit} />}
      {pane === 'pets' && (
        <PetsPane
          {...{ household, typed, checked, edit }}
          animals={filters.animals}
          onType={(type, text) => setTyped((now) => ({ ...now, [type]: text }))}
        />
      )}
    </Sheet>
  );
}
