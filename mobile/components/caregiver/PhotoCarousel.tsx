import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Photo, RoundButton, Txt, useStillness } from '@/components/ui';
import { palette, radius, space, TOUCH_TARGET } from '@/constants';

export const CAROUSEL_HEIGHT = 216;

/** Swiped on a phone. The arrows serve a mouse, a keyboard and a screen reader. */
export function PhotoCarousel({ urls, name }: { urls: string[]; name: string }): ReactElement {
  const strip = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const still = useStillness();
  const count = urls.length;

  const turn = (by: number): void =>
    strip.current?.scrollTo({ x: ((page + by + count) % count) * width, animated: !still });

  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={strip}
        horizontal
        pagingEnabled
        bounces={false}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPage(Math.round(nativeEvent.contentOffset.x / Math.max(width, 1)))
        }
      >
        {urls.map((url, index) => (
          <Photo
            key={index}
            uri={Math.abs(index - page) <= 1 ? url : undefined}
            label={`Photo ${index + 1} of ${count} from ${name}`}
            style={{ width, height: CAROUSEL_HEIGHT }}
          />
        ))}
      </ScrollView>
      {count > 1 && (
        <>
          <RoundButton
            on="photo"
            icon="chevron-left"
            label="Previous photo"
            onPress={() => turn(-1)}
            style={[styles.arrow, { left: space.sm }]}
          />
          <RoundButton
            on="photo"
            icon="chevron-right"
            label="Next photo"
            onPress={() => turn(1)}
            style={[styles.arrow, { right: space.sm }]}
          />
          <Txt aria-live="polite" variant="tiny" color="onBrand" bold style={styles.counter}>
            {page + 1} / {count}
          </Txt>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: CAROUSEL_HEIGHT, borderRadius: radius.xl, overflow: 'hidden' },
  arrow: { position: 'absolute', top: (CAROUSEL_HEIGHT - TOUCH_TARGET) / 2 },
  counter: {
    position: 'absolute',
    right: space.md,
    bottom: space.sm + space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: palette.heading,
  },
});
