import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  use,
  useEffect,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { Platform, View } from 'react-native';
import type { SearchHit } from '@nearpaw/domain';
import { useRowSplit, type RowSet } from '@/hooks/useRowSplit';
import type { SearchSpot } from '@/lib/search';
import { HitCard } from './HitCard';
import { ResultBones } from './SearchStates';

export type HitListRef = FlashListRef<SearchHit>;

interface RowsProps extends RowSet {
  listRef: RefObject<HitListRef | null>;
  /** A new one scrolls back to the top. */
  place: SearchSpot | undefined;
  outdated: boolean;
  refreshing: boolean;
  onOpen: (id: string) => void;
  onEndReached: (() => void) | undefined;
  onRefresh: () => void;
  onHeight: (height: number) => void;
  onHeadHeight: (height: number) => void;
}

interface Ends {
  head: ReactNode;
  foot: ReactNode;
}

const EndsContext = createContext<Ends & { firstRows?: ReactNode }>({ head: null, foot: null });
const Head = (): ReactNode => use(EndsContext).head;
const FirstRows = (): ReactNode => use(EndsContext).firstRows;
const Foot = (): ReactNode => use(EndsContext).foot;

const DRAW_AHEAD = 250;
// At the top FlashList already draws ahead by its header's height, which in a browser includes the
// first rows. Each row out of view delays a tap's answer.
const DRAW_AT_TOP = Platform.OS === 'web' ? -DRAW_AHEAD : 0;
// A new search is another list, so no row of the old one should be held in place.
const FREE_POSITION = { disabled: true };
const idOf = ({ id }: SearchHit): string => id;

const Rows = memo(function Rows(props: RowsProps) {
  const {
    listRef: ref,
    hits,
    place,
    serviceChosen,
    hasMore,
    outdated,
    onOpen,
    onHeight,
    onHeadHeight,
    ...list
  } = props;

  const [scrolled, setScrolled] = useState(false);
  useScrollToTop(ref);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [ref, place]);

  return (
    <FlashList
      {...list}
      ref={ref}
      testID="results"
      data={hits}
      keyExtractor={idOf}
      renderItem={({ item }) => <HitCard hit={item} {...{ serviceChosen, outdated, onOpen }} />}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      ListHeaderComponent={
        <>
          <View onLayout={({ nativeEvent }) => onHeadHeight(nativeEvent.layout.height)}>
            <Head />
          </View>
          <FirstRows />
        </>
      }
      ListFooterComponent={
        <>
          {/* Its pulse costs a browser frames even out of view. */}
          {hasMore && scrolled && <ResultBones count={1} />}
          <Foot />
        </>
      }
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
      drawDistance={scrolled ? DRAW_AHEAD : DRAW_AT_TOP}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
});

/**
 * FlashList measures every row whenever it renders. So its head and foot, which change with each
 * tap on a filter, reach their places by context.
 */
export function HitList({ head, foot, ...rows }: RowsProps & Ends): ReactNode {
  const { first, rest } = useRowSplit(rows);
  const { serviceChosen, outdated, onOpen } = rows;
  const firstRows = first.map((hit, slot) => (
    // By position, so that the next search changes these cards in place.
    <HitCard key={slot} hit={hit} {...{ serviceChosen, outdated, onOpen }} />
  ));
  return (
    <EndsContext value={{ head, firstRows, foot }}>
      <Rows {...rows} {...rest} />
    </EndsContext>
  );
}
