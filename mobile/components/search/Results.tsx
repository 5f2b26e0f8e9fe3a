import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchHit } from '@nearpaw/domain';
import { Banner } from '@/components/ui';
import { space } from '@/constants';
import type { CaregiverSearch } from '@/hooks/useCaregiverSearch';
import { useOpenCaregiver } from '@/hooks/useOpenCaregiver';
import type { SearchFilters } from '@/lib/search';
import { HitCard } from './HitCard';
import { HitMap } from './HitMap';
import { isOffline, ResultBones } from './SearchStates';

interface Props {
  filters: SearchFilters;
  search: CaregiverSearch;
  /** Shown while there are no results. */
  empty: ReactNode;
  /** The filters. They scroll with the results, which leaves room on a small screen. */
  children: ReactNode;
}

const NO_HITS: SearchHit[] = [];
const LEAST_MAP_HEIGHT = 320;
// About one card: each one drawn off screen delays the answer to a tap.
const DRAW_AHEAD = 120;
// A new search is another list, so no row of the old one should be held in place.
const FREE_POSITION = { disabled: true };
const idOf = ({ id }: SearchHit): string => id;

export function Results({ filters, search, empty, children }: Props): ReactNode {
  const list = useRef<FlashListRef<SearchHit>>(null);
  const [room, setRoom] = useState(0);
  const [filtersHeight, setFiltersHeight] = useState(0);
  const open = useOpenCaregiver(filters);
  const { place, radiusKm, view } = filters;
  const { findings, error, moreFailed } = search;
  const hits = findings?.hits ?? NO_HITS;
  const serviceChosen = findings?.service !== undefined;
  const onMap = view === 'map' && hits.length > 0;

  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [place]);

  const failure = findings && error && (
    <Banner
      kind={isOffline(error) ? 'offline' : 'error'}
      message={error.message}
      action={{ label: 'Try again', onPress: moreFailed ? search.loadMore : search.refresh }}
      style={styles.failure}
    />
  );
  const failsAtFoot = moreFailed && !onMap;

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}>
      <FlashList
        ref={list}
        testID="results"
        data={onMap ? NO_HITS : hits}
        keyExtractor={idOf}
        renderItem={({ item }) => (
          <HitCard hit={item} serviceChosen={serviceChosen} onOpen={open} />
        )}
        ListHeaderComponent={
          <View
            style={styles.filters}
            onLayout={({ nativeEvent }) => setFiltersHeight(nativeEvent.layout.height)}
          >
            {children}
            {!failsAtFoot && failure}
          </View>
        }
        ListEmptyComponent={
          <View>
            {onMap && place ? (
              <HitMap
                {...{ place, radiusKm, search, hits, serviceChosen }}
                height={Math.max(LEAST_MAP_HEIGHT, room - filtersHeight - space.md)}
                onOpen={open}
              />
            ) : (
              empty
            )}
          </View>
        }
        ListFooterComponent={
          <View style={styles.foot}>
            {failsAtFoot ? failure : !onMap && search.hasMore && <ResultBones count={1} />}
          </View>
        }
        onEndReached={onMap ? undefined : search.loadMore}
        onEndReachedThreshold={1}
        drawDistance={DRAW_AHEAD}
        refreshing={search.refreshing}
        onRefresh={search.refresh}
        maintainVisibleContentPosition={FREE_POSITION}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  filters: { paddingTop: space.sm },
  failure: { marginHorizontal: space.md, marginBottom: space.sm },
  foot: { paddingBottom: space.md },
});
