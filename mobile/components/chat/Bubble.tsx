import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, GroupHeading, Icon, Txt } from '@/components/ui';
import { palette, radius, shadow, space } from '@/constants';
import type { Unsent } from '@/redux/outbox';
import type { Line } from './lines';
import { clockText, dayText } from './times';

interface Props {
  id: string;
  line: Line;
  otherName: string;
  now: Date;
  onRemove: (clientId: string) => void;
}

function markerOf({ refusal, volatile }: Unsent): string {
  if (refusal !== undefined) return 'Not sent';
  return volatile ? 'Sending… keep the app open' : 'Sending…';
}

export function Bubble({ id, line, otherName, now, onRemove }: Props): ReactElement {
  const { text, mine, unsent } = line;
  const note = line.unsent ? markerOf(line.unsent) : clockText(new Date(line.sentAt));
  const solid = mine && !unsent;
  return (
    <View id={id} style={styles.line}>
      {!line.unsent && line.startsDay && (
        <View style={styles.day}>
          <GroupHeading>{dayText(new Date(line.sentAt), now)}</GroupHeading>
        </View>
      )}
      <View
        testID="message"
        accessible
        role="group"
        aria-label={`${mine ? 'You' : otherName}: ${text}, ${note}`}
        style={[styles.bubble, mine ? styles.mine : styles.theirs, unsent && styles.waiting]}
      >
        <Txt selectable color={solid ? 'onBrand' : 'text'} style={styles.text}>
          {text}
        </Txt>
        <View style={styles.note}>
          {unsent && unsent.refusal === undefined && (
            <Icon name="clock-outline" size={12} color={palette.muted} />
          )}
          <Txt variant="tiny" color={solid ? 'onBrand' : 'muted'}>
            {note}
          </Txt>
        </View>
      </View>
      {unsent?.refusal !== undefined && (
        <Banner
          kind="error"
          message={unsent.refusal}
          action={{ label: 'Remove', onPress: () => onRemove(unsent.clientId) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs - 1 },
  day: { alignItems: 'center', paddingTop: space.md, paddingBottom: space.sm },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: palette.brand,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: palette.card,
    ...shadow.card,
  },
  waiting: { backgroundColor: palette.brandHalo },
  // Piled-up accents would otherwise be drawn over other messages.
  text: { overflow: 'hidden' },
  note: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: space.xs },
});
