import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, tones, TOUCH_TARGET, type IconName, type Tone } from '@/constants';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const KINDS = {
  offline: { tone: 'waiting', icon: 'cloud-off-outline' },
  warning: { tone: 'waiting', icon: 'alert-outline' },
  info: { tone: 'info', icon: 'information-outline' },
  success: { tone: 'brand', icon: 'check-circle' },
  error: { tone: 'error', icon: 'alert-circle-outline' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

interface Props {
  kind?: keyof typeof KINDS;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  kind = 'info',
  title = kind === 'offline' ? 'Offline' : undefined,
  message,
  action,
  style,
}: Props): ReactElement {
  const { ink, ground } = tones[KINDS[kind].tone];
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: ground }, style]}
    >
      <Icon name={KINDS[kind].icon} color={ink} />
      <View style={styles.words}>
        {title ? (
          <Txt variant="small" bold style={{ color: ink }}>
            {title}
          </Txt>
        ) : null}
        <Txt variant="small" style={{ color: ink }}>
          {message}
        </Txt>
      </View>
      {action && (
        <Tap {...action} style={styles.action}>
          <Txt variant="small" bold style={[styles.link, { color: ink }]}>
            {action.label}
          </Txt>
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm + space.xs,
    borderRadius: radius.md,
  },
  words: { flex: 1, paddingVertical: space.sm },
  action: { maxWidth: '40%', alignItems: 'center', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
