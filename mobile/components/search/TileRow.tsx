import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { Icon, LeanView, Txt } from '@/components/ui';
import { palette, space, type IconName } from '@/constants';
import { caregiversText } from '@/lib/search';
import { MoreHint } from './MoreHint';
import { SideScroll } from './SideScroll';

interface Props {
  title: string;
  /** For a screen reader. */
  label: string;
  /** The index of the first chosen tile, which a restored search scrolls into view. */
  firstChosen: number;
  note?: { icon: IconName; text: string };
  children: ReactNode;
}

const TILE_PITCH = 76;
const TILES_IN_VIEW = 3;

/** An outdated count is not read out. */
export const tileSpeech = (label: string, count: number | undefined, outdated: boolean): string =>
  count === undefined || outdated ? label : `${label}, ${caregiversText(count).toLowerCase()}`;

export function TileRow({ title, label, firstChosen, note, children }: Props): ReactNode {
  const row = useRef<ScrollView>(null);
  const extent = useRef({ offset: 0, view: Infinity, content: 0 });
  const [goesOn, setGoesOn] = useState(false);
  const measured = (change: Partial<typeof extent.current>): void => {
    const { offset, view, content } = Object.assign(extent.current, change);
    // The last of the content is padding.
    setGoesOn(offset + view < content - space.md);
  };
  const revealChosen = (content: number): void => {
    measured({ content });
    if (firstChosen < TILES_IN_VIEW) return;
    row.current?.scrollTo({ x: (firstChosen - 1) * TILE_PITCH, animated: false });
  };
  return (
    <LeanView role="group" aria-label={label}>
      <LeanView>
        <SideScroll
          ref={row}
          onContentSizeChange={revealChosen}
          onLayout={({ nativeEvent }) => measured({ view: nativeEvent.layout.width })}
          onScroll={({ nativeEvent }) => measured({ offset: nativeEvent.contentOffset.x })}
          scrollEventThrottle={50}
          contentContainerStyle={styles.tiles}
        >
          <Txt aria-hidden variant="small" color="muted" bold style={styles.title}>
            {title}
          </Txt>
          {children}
        </SideScroll>
        {goesOn && <MoreHint />}
      </LeanView>
      {note && (
        <LeanView style={styles.note}>
          <Icon name={note.icon} size={16} color={palette.brand} />
          <Txt variant="small" color="muted" style={styles.noteText}>
            {note.text}
          </Txt>
        </LeanView>
      )}
    </LeanView>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xs },
  title: { minWidth: 36, alignSelf: 'center' },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
  },
  noteText: { flex: 1 },
});
