import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space, type IconName, type Tint } from '@/constants';
import { useOnline } from '@/hooks/useOnline';
import { IconBadge } from './IconBadge';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  icon?: IconName;
  tint?: Tint;
  disabled?: boolean;
  /** For a control that writes: it is disabled while the app is offline. */
  needsConnection?: boolean;
}

/** A switch whose whole row is the target. */
export function Toggle({
  label,
  hint,
  value,
  onChange,
  icon,
  tint,
  disabled,
  needsConnection,
}: Props): ReactElement {
  const online = useOnline();
  return (
    <Tap
      role="switch"
      label={label}
      hint={hint}
      selected={value}
      disabled={disabled || (needsConnection && !online)}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <IconBadge icon={icon} tint={tint} />}
      <View style={styles.words}>
        <Txt bold>{label}</Txt>
        {hint ? (
          <Txt variant="small" color="muted">
            {hint}
          </Txt>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  track: {
    width: 48,
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: palette.brand },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: palette.card },
});
