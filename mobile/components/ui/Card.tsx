import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { palette, radius, shadow, space, type IconName, type Tint } from '@/constants';
import { useOnline } from '@/hooks/useOnline';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { LeanView } from './lean';
import { Tap } from './Tap';
import { Txt } from './Txt';

export function Card({ style, ...view }: ViewProps): ReactElement {
  return <LeanView {...view} style={[styles.card, style]} />;
}

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tint?: Tint;
  /** In place of the icon, such as an avatar. */
  left?: ReactNode;
  /** In place of the chevron, such as a status or a price. */
  right?: ReactNode;
  onPress?: () => void;
  /** What a screen reader says; by default the title and subtitle. */
  label?: string;
  disabled?: boolean;
  /** For a control that writes: it is disabled while the app is offline. */
  needsConnection?: boolean;
}

export function RowCard({
  title,
  subtitle,
  icon,
  tint,
  left,
  right,
  onPress,
  label,
  disabled,
  needsConnection,
}: RowProps): ReactElement {
  const online = useOnline();
  const said = subtitle ? `${title}, ${subtitle}` : title;
  const content = (
    <>
      {left ?? (icon && <IconBadge icon={icon} tint={tint} />)}
      <LeanView style={styles.words}>
        <Txt bold>{title}</Txt>
        {subtitle ? (
          <Txt variant="small" color="muted">
            {subtitle}
          </Txt>
        ) : null}
      </LeanView>
      {right ?? (onPress && <Icon name="chevron-right" color={palette.muted} />)}
    </>
  );
  return onPress ? (
    <Tap
      label={label ?? said}
      onPress={onPress}
      disabled={disabled || (needsConnection && !online)}
      style={[styles.card, styles.row]}
    >
      {content}
    </Tap>
  ) : (
    <Card style={styles.row}>{content}</Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
    ...shadow.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
