import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconBadge, Tap, Txt } from '@/components/ui';
import { palette, radius, space, type IconName, type Tint } from '@/constants';

export const BADGE_SIZE = 36;

interface Props {
  role: 'checkbox' | 'radio';
  /** An icon's name, or a picture of `BADGE_SIZE`. */
  icon: IconName | ReactElement;
  tint?: Tint;
  title: string;
  line: string;
  /** Shows the line as a reason why this choice won't do. */
  warns?: boolean;
  selected: boolean;
  /** Can't be chosen. Not faded, since its line has to stay readable. */
  barred?: boolean;
  onPress: () => void;
}

/** One option of a list: a pet, a service or a card. */
export function ChoiceRow(props: Props): ReactElement {
  const { role, icon, tint, title, line, warns, selected, barred, onPress } = props;
  const label = `${title}, ${line}`;
  const content = (
    <>
      {typeof icon === 'string' ? <IconBadge icon={icon} tint={tint} size={BADGE_SIZE} /> : icon}
      <View style={styles.words}>
        <Txt bold color={barred ? 'muted' : 'text'}>
          {title}
        </Txt>
        <Txt variant="small" color={warns ? 'waiting' : 'muted'}>
          {line}
        </Txt>
      </View>
      <Icon
        name={barred ? 'cancel' : selected ? 'check-circle' : 'circle-outline'}
        size={24}
        color={selected ? palette.brand : palette.outline}
      />
    </>
  );
  return barred ? (
    <View
      accessible
      {...{ role }}
      aria-label={label}
      aria-checked={false}
      aria-disabled
      style={styles.row}
    >
      {content}
    </View>
  ) : (
    <Tap {...{ role, label, selected, onPress }} style={[styles.row, selected && styles.chosen]}>
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.brand },
  words: { flex: 1 },
});
