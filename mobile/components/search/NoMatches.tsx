import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchFix } from '@nearpaw/domain';
import { Notice, RowCard } from '@/components/ui';
import { petIcon, serviceLook, space, type IconName, type Tint } from '@/constants';
import type { Findings } from '@/hooks/useCaregiverSearch';
import type { EditFilters } from '@/hooks/useSearchFilters';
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
  household: HouseholdMember[];
  edit: EditFilters;
}

export function NoMatches({ findings, outdated, household, edit }: Props): ReactNode {
  const { suggestions } = findings;
  // Fixes for an earlier search would promise counts that this one doesn't give.
  if (outdated) return <ResultBones count={2} />;
  return (
    <Notice
      icon="magnify-close"
      title="No caregivers match; widen the radius or filters."
      message={suggestions.length > 0 ? undefined : 'Try another place, or change several filters.'}
    >
      {suggestions.length > 0 ? (
        <View role="group" aria-label="Suggestions" style={styles.fixes}>
          {suggestions.map((suggestion) => (
            <RowCard
              key={suggestion.query}
              {...lookOf(suggestion.change, household)}
              title={suggestionText(suggestion, household)}
              onPress={() => edit((now) => withFix(now, household, suggestion.change))}
            />
          ))}
        </View>
      ) : (
        <DemoCities edit={edit} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  fixes: { alignSelf: 'stretch', gap: space.sm, marginHorizontal: -space.sm },
});
