import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InboxItem } from '@nearpaw/domain';
import { Card, IconBadge, Tap, Txt } from '@/components/ui';
import { notificationLook, palette, radius, space } from '@/constants';

interface Props {
  item: InboxItem;
  /** Its time today, else its day. */
  when: string;
  onOpen: (item: InboxItem) => void;
}

export function InboxRow({ item, when, onOpen }: Props): ReactElement {
  const { kind, title, body, readAt } = item;
  return (
    <Tap
      testID="notification"
      label={`${readAt ? '' : 'Unread. '}${title}. ${body} ${when}`}
      hint={kind === 'message' ? 'Opens the chat' : 'Opens the booking'}
      onPress={() => onOpen(item)}
      style={styles.place}
    >
      <Card style={[styles.card, !readAt && styles.unread]}>
        <IconBadge {...notificationLook[kind]} size={40} round />
        <View style={styles.words}>
          <Txt bold={!readAt}>{title}</Txt>
          <Txt variant="small" color="muted">
            {body}
          </Txt>
          <Txt variant="tiny" color="muted">
            {when}
          </Txt>
        </View>
        <View style={[styles.dot, !readAt && styles.lit]} />
      </Card>
    </Tap>
  );
}

const GAP = space.sm + space.xs;

const styles = StyleSheet.create({
  place: { marginHorizontal: space.md, marginBottom: space.sm },
  card: { flexDirection: 'row', gap: GAP, padding: GAP, borderWidth: 1, borderColor: palette.card },
  unread: { borderColor: palette.brandHalo },
  words: { flex: 1, gap: space.xxs },
  dot: { width: space.sm, height: space.sm, marginTop: space.sm, borderRadius: radius.pill },
  lit: { backgroundColor: palette.brand },
});
