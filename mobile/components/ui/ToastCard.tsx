import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, shadow, space, TOUCH_TARGET } from '@/constants';
import type { ToastNote } from './feedbackContext';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { NATIVE_DRIVER, useStillness } from './motion';
import { Tap } from './Tap';
import { Pinned } from './textScale';
import { Txt } from './Txt';

export function ToastCard({
  icon,
  tint,
  message,
  detail,
  onOpen,
  onDismiss,
}: ToastNote & { onDismiss: () => void }): ReactElement {
  const { top } = useSafeAreaInsets();
  const still = useStillness();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : -160));
  const speech = detail ? `${message}: ${detail}` : message;

  useEffect(() => {
    Animated.spring(translateY, { toValue: 0, useNativeDriver: NATIVE_DRIVER }).start();
    AccessibilityInfo.announceForAccessibility(speech);
  }, [speech, translateY]);

  const press = (): void => {
    onDismiss();
    onOpen?.();
  };

  return (
    <Animated.View
      role="alert"
      style={[styles.card, { top: top + space.xs, transform: [{ translateY }] }]}
    >
      <Tap
        label={speech}
        hint={onOpen ? 'Opens it' : 'Dismisses this message'}
        onPress={press}
        style={[styles.main, onOpen && styles.beforeClose]}
      >
        <IconBadge icon={icon} tint={tint} size={36} round />
        <Pinned>
          <View style={styles.words}>
            <Txt bold variant={detail ? 'small' : 'body'}>
              {message}
            </Txt>
            {detail ? (
              <Txt variant="small" color="muted" numberOfLines={2}>
                {detail}
              </Txt>
            ) : null}
          </View>
        </Pinned>
      </Tap>
      {onOpen && (
        <Tap label="Dismiss" onPress={onDismiss} style={styles.close}>
          <Icon name="close" size={18} color={palette.muted} />
        </Tap>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    // Leaves the header's Back button free.
    left: space.md + TOUCH_TARGET + space.sm,
    right: space.sm,
    flexDirection: 'row',
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    ...shadow.raised,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm + space.xs,
  },
  beforeClose: { paddingRight: 0 },
  words: { flex: 1 },
  close: { alignItems: 'center', justifyContent: 'center' },
});
