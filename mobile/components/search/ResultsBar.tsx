import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator, Platform, StyleSheet } from 'react-native';
import type { SearchSort } from '@nearpaw/domain';
import { Icon, LeanView, Segments, Tap, Txt } from '@/components/ui';
import { palette, space } from '@/constants';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { caregiversText, type ResultView } from '@/lib/search';

const SORTS = {
  distance: { label: 'Nearest', other: 'rating' },
  rating: { label: 'Top rated', other: 'distance' },
} as const;

const VIEWS = [
  { value: 'list', label: 'List', icon: 'format-list-bulleted' },
  { value: 'map', label: 'Map', icon: 'map-outline' },
] as const;

interface Props {
  /** Undefined while a search is under way. */
  total: number | undefined;
  /** True once that has lasted long enough to show it. */
  slow: boolean;
  failed: boolean;
  sort: SearchSort;
  view: ResultView;
  edit: EditFilters;
}

export function ResultsBar({ total, slow, failed, sort, view, edit }: Props): ReactNode {
  const unknown = failed ? 'Search failed' : '';
  const found = total === undefined ? unknown : caregiversText(total);
  const { label, other } = SORTS[sort];

  // iOS has no live regions.
  useEffect(() => {
    if (!found || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(found, { queue: true });
  }, [found]);

  return (
    <LeanView style={styles.bar}>
      <LeanView style={styles.count}>
        <Txt role="status" aria-live="polite" testID="result-count" bold>
          {found}
        </Txt>
        {slow && (
          <>
            <ActivityIndicator aria-label="Searching" size="small" color={palette.brand} />
            <Txt aria-hidden variant="small" color="muted" style={styles.searching}>
              Searching…
            </Txt>
          </>
        )}
      </LeanView>
      <LeanView style={styles.controls}>
        <Tap
          label={`Sort: ${label}`}
          hint={`Changes to ${SORTS[other].label}`}
          onPress={() => edit((now) => ({ ...now, sort: other }))}
          style={styles.sort}
        >
          <Icon name="swap-vertical" size={18} color={palette.brand} />
          <Txt variant="small" color="brand" bold>
            {label}
          </Txt>
        </Tap>
        <Segments
          label="Show results as"
          iconsOnly
          options={VIEWS}
          value={view}
          onChange={(chosen) => edit((now) => ({ ...now, view: chosen }))}
        />
      </LeanView>
    </LeanView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  count: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  searching: { marginLeft: space.xs },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  sort: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
