import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Txt } from '@/components/ui';
import { palette, radius, space, type IconName } from '@/constants';

interface Props {
  text: string;
  icon?: IconName;
  children?: ReactNode;
}

/** A line about the look-up. It brings its own ground, so it also reads on the gradient. */
export function PlaceNote({ text, icon = 'information-outline', children }: Props): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={icon} color={palette.muted} />
      <Txt role="alert" variant="small" style={styles.text}>
        {text}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.card,
  },
  text: { flex: 1 },
});
