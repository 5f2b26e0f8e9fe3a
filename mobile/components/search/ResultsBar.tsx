import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import type { SearchSort } from '@nearpaw/domain';
import { Icon, Segments, Tap, Txt } from '@/components/ui';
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
  total: number | undefined;
  loading: boolean;
  sort: SearchSort;
  view: ResultView;
  edit: EditFilters;
}

export function ResultsBar({ total, loading, sort, view, edit }: Props): ReactNode {
  const found = loading || total === undefined ? '' : caregiversText(total);
  const { label, other } = SORTS[sort];

  // iOS has no live regions.
  useEffect(() => {
    if (!found || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(found, { queue: true });
  }, [found]);

  return (
    <View style={styles.bar}>
      <View style={styles.count}>
        <Txt role="status" aria-live="polite" testID="result-count" bold>
          {found}
        </Txt>
        {loading && <ActivityIndicator aria-label="Searching" size="small" color={palette.brand} />}
      </View>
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
    </View>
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
  sort: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
});
