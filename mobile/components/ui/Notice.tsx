import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, space, tones, type IconName, type Tone } from '@/constants';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { TitleBlock } from './TitleBlock';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** For a place low on the screen. On a short one, the words then come first, with no picture. */
  low?: boolean;
  children?: ReactNode;
}

const SHORT_SCREEN = 700;
const MINT = { ink: palette.brand, ground: palette.brandHalo };

/** Fills the place of content that is empty or failed, and says what to do next. */
export function Notice({ icon, title, message, tone, action, low, children }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const cramped = low && height < SHORT_SCREEN;
  return (
    <View style={[styles.notice, cramped && styles.cramped]}>
      {!cramped && <IconBadge icon={icon} tint={tone ? tones[tone] : MINT} size={72} round />}
      <TitleBlock
        look="centred"
        title={title}
        line={message}
        role={tone === 'error' ? 'alert' : undefined}
        style={styles.words}
      />
      {action && <Button compact {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  cramped: { paddingTop: 0 },
  words: { gap: space.xs, maxWidth: '100%' },
  action: { paddingHorizontal: space.lg },
});
