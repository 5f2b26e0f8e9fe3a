import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, shadow, space, tones } from '@/constants';
import type { ToastNote } from './feedbackContext';
import { IconBadge } from './IconBadge';
import { NATIVE_DRIVER, useStillness } from './motion';
import { Tap } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  success: { icon: 'check', tint: tones.brand },
  error: { icon: 'alert-circle-outline', tint: tones.error },
  info: { icon: 'information-outline', tint: tones.info },
} as const;

export function ToastCard({
  kind,
  message,
  onDismiss,
}: ToastNote & { onDismiss: () => void }): ReactElement {
  const { top } = useSafeAreaInsets();
  const still = useStillness();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : -120));

  useEffect(() => {
    Animated.spring(translateY, { toValue: 0, useNativeDriver: NATIVE_DRIVER }).start();
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, translateY]);

  return (
    <Animated.View
      role="alert"
      style={[styles.place, { top: top + space.sm, transform: [{ translateY }] }]}
    >
      <Tap label={message} hint="Dismisses this message" onPress={onDismiss} style={styles.card}>
        <IconBadge {...LOOKS[kind]} size={36} round />
        <Txt bold style={styles.message}>
          {message}
        </Txt>
      </Tap>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.md, right: space.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    padding: space.sm + space.xs,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    ...shadow.raised,
  },
  message: { flex: 1 },
});
