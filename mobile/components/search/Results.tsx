import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SearchHit } from '@nearpaw/domain';
import { LeanView, RefreshFailure } from '@/components/ui';
import { space, TOUCH_TARGET } from '@/constants';
import type { CaregiverSearch } from '@/hooks/useCaregiverSearch';
import { useOpenCaregiver } from '@/hooks/useOpenCaregiver';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { SearchFilters } from '@/lib/search';
import { HitList, type HitListRef } from './HitList';
import { HitMap } from './HitMap';

interface Props {
  filters: SearchFilters;
  search: CaregiverSearch;
  /** True once the results have been outdated for long enough to show it. */
  slow: boolean;
  /** Shown while there are no results. */
  empty: ReactNode;
  /** The filters. They scroll with the results, which leaves room on a small screen. */
  children: ReactNode;
}

const NO_HITS: SearchHit[] = [];
const LEAST_MAP_HEIGHT = 320;
/** Stays in view above the map: it holds the way back to the list. */
const BAR_HEIGHT = TOUCH_TARGET + space.md;

export function Results({ filters, search, slow, empty, children }: Props): ReactNode {
  const [room, setRoom] = useState(0);
  const [filtersHeight, setFiltersHeight] = useState(0);
  const open = useOpenCaregiver(filters);
  const loadMore = useStableCallback(search.loadMore);
  const { place, radiusKm, view } = filters;
  const { findings, error, moreFailed, refresh } = search;
  const hits = findings?.hits ?? NO_HITS;
  const serviceChosen = findings?.service !== undefined;
  const onMap = view === 'map' && hits.length > 0;

  const mapRoom = room - space.md;
  const mapHeight = Math.max(
    Math.min(LEAST_MAP_HEIGHT, mapRoom - BAR_HEIGHT),
    mapRoom - filtersHeight,
  );

  // On a small screen the filters fill the view, and the map would open out of sight below them.
  const list = useRef<HitListRef>(null);
  const mapAwaited = useRef(false);
  useEffect(() => {
    mapAwaited.current = view === 'map';
  }, [view]);
  const revealMap = (): void => {
    if (mapAwaited.current) list.current?.scrollToEnd({ animated: false });
    mapAwaited.current = false;
  };

  // The old list can be scrolled while a search is slow, and the new one would open part-way down.
  const revealFirstHit = useStableCallback(() => {
    if (list.current && list.current.getAbsoluteLastScrollOffset() > filtersHeight)
      list.current.scrollToOffset({ offset: 0, animated: false });
  });
  useEffect(() => {
    if (!search.outdated) revealFirstHit();
  }, [search.outdated, revealFirstHit]);

  const failure = findings && error && (
    <RefreshFailure
      error={error}
      onRetry={moreFailed ? loadMore : refresh}
      style={styles.failure}
    />
  );
  const failsAtFoot = moreFailed && !onMap;

  return (
    <HitList
      {...{ place, serviceChosen }}
      listRef={list}
      outdated={slow}
      hits={onMap ? NO_HITS : hits}
      head={
        <LeanView style={styles.filters}>
          {children}
          {!failsAtFoot && failure}
        </LeanView>
      }
      foot={
        <LeanView style={styles.foot}>
          {hits.length === 0 && empty}
          {onMap && place && (
            <HitMap
              {...{ place, radiusKm, search, hits, serviceChosen }}
              outdated={slow}
              height={mapHeight}
              onLaidOut={revealMap}
              onOpen={open}
            />
          )}
          {failsAtFoot && failure}
        </LeanView>
      }
      hasMore={Boolean(findings?.nextCursor) && !onMap && !moreFailed}
      refreshing={search.refreshing}
      onOpen={open}
      onEndReached={onMap ? undefined : loadMore}
      onRefresh={refresh}
      onHeight={setRoom}
      onHeadHeight={setFiltersHeight}
    />
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: space.sm },
  failure: { marginHorizontal: space.md, marginBottom: space.sm },
  foot: { paddingBottom: space.md },
});
