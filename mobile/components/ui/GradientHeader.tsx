import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space, TOUCH_TARGET } from '@/constants';
import { Avatar } from './Avatar';
import { BrandGround } from './BrandGround';
import { RoundButton } from './RoundButton';
import { Pinned, useLargeText } from './textScale';
import { Txt } from './Txt';

interface Props {
  title: string;
  pill?: string;
  onBack?: () => void;
  avatar?: { name: string; uri?: string | null };
  /** Round buttons. */
  right?: ReactNode;
  /** A second row, such as a search field. */
  children?: ReactNode;
}

export function GradientHeader({
  title,
  pill,
  onBack,
  avatar,
  right,
  children,
}: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const large = useLargeText();
  return (
    <BrandGround style={[styles.header, { paddingTop: top + GAP }]}>
      <View style={styles.row}>
        {onBack && <RoundButton icon="chevron-left" label="Back" onPress={onBack} />}
        {avatar && !large && <Avatar {...avatar} ringed />}
        <Pinned>
          <View style={styles.words}>
            <Txt
              role="heading"
              variant="heading"
              color="onBrand"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </Txt>
            {pill ? (
              <View style={styles.pill}>
                <Txt variant="tiny" color="onBrand" numberOfLines={1}>
                  {pill}
                </Txt>
              </View>
            ) : null}
          </View>
        </Pinned>
        {right}
      </View>
      {children}
    </BrandGround>
  );
}

const GAP = space.sm + space.xs;

const styles = StyleSheet.create({
  header: {
    gap: GAP,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.xxl,
    borderBottomRightRadius: radius.xxl,
  },
  row: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: GAP },
  words: { flex: 1, alignItems: 'flex-start' },
  // Two lines fit in the row, so the screen doesn't jump when a title comes to wrap.
  title: { lineHeight: TOUCH_TARGET / 2 },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.glassEdge,
    backgroundColor: palette.glass,
  },
});
