import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SearchFix } from '@nearpaw/domain';
import { LeanView, Notice, RowCard } from '@/components/ui';
import { petIcon, serviceLook, space, type IconName, type Tint } from '@/constants';
import type { Findings } from '@/hooks/useCaregiverSearch';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { useStableCallback } from '@/hooks/useStableCallback';
import { suggestionText, withFix, type HouseholdMember } from '@/lib/search';
import { DemoCities } from './CityChoices';
import { ResultBones } from './SearchStates';

function lookOf(fix: SearchFix, household: HouseholdMember[]): { icon: IconName; tint?: Tint } {
  switch (fix.filter) {
    case 'radius':
      return { icon: 'map-marker-radius-outline' };
    case 'service':
      return serviceLook[fix.service];
    case 'pet':
      return { icon: petIcon[household[fix.petIndex]?.type ?? 'other'] };
    case 'dates':
      return { icon: 'calendar-remove' };
  }
}

interface Props {
  findings: Findings;
  outdated: boolean;
  /** True once `findings` have been outdated for long enough to show it. */
  slow: boolean;
  household: HouseholdMember[];
  edit: EditFilters;
}

export function NoMatches({ findings, outdated, slow, household, edit }: Props): ReactNode {
  const { suggestions } = findings;
  // Fixes for an earlier search would promise counts that this one doesn't give.
  const apply = useStableCallback((fix: SearchFix) => {
    if (!outdated) edit((now) => withFix(now, household, fix));
  });
  if (slow) return <ResultBones count={2} />;
  return (
    <Notice
      low
      icon="magnify-close"
      title="No caregivers match; widen the radius or filters."
      message={suggestions.length > 0 ? undefined : 'Try another place, or change several filters.'}
    >
      {suggestions.length > 0 ? (
        <LeanView role="group" aria-label="Suggestions" style={styles.fixes}>
          {suggestions.map((suggestion, slot) => (
            <RowCard
              // By position, so that the next search's suggestions change these cards in place.
              key={slot}
              {...lookOf(suggestion.change, household)}
              title={suggestionText(suggestion, household)}
              onPress={() => apply(suggestion.change)}
            />
          ))}
        </LeanView>
      ) : (
        <DemoCities edit={edit} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  fixes: { alignSelf: 'stretch', gap: space.sm, marginHorizontal: -space.sm },
});
