import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '@nearpaw/domain';
import { Avatar, Card, CountBadge, StatusPill, Tap, Txt } from '@/components/ui';
import { space } from '@/constants';
import { useOutbox } from '@/hooks/useOutbox';
import type { Unsent } from '@/redux/outbox';
import { whenText } from './times';

function previewOf({ lastMessage, other }: Thread, unsent: Unsent | undefined): string {
  if (unsent) return `${unsent.refusal === undefined ? 'Sending' : 'Not sent'}: ${unsent.text}`;
  if (!lastMessage) return 'No messages yet';
  return lastMessage.senderId === other.id ? lastMessage.text : `You: ${lastMessage.text}`;
}

export function ThreadRow({ thread, now }: { thread: Thread; now: Date }): ReactElement {
  const navigation = useNavigation();
  const { id, other, unreadCount, lastMessageAt } = thread;
  const { unsent } = useOutbox(id);
  const refused = unsent.find(({ refusal }) => refusal !== undefined);
  const preview = previewOf(thread, refused ?? unsent.at(-1)).replace(/\s+/g, ' ');
  const when = lastMessageAt && whenText(new Date(lastMessageAt), now);
  const unread = unreadCount > 0;
  const speech = [
    unread && `${unreadCount} unread`,
    other.displayName,
    other.sample && 'sample',
    when,
    preview,
  ];
  return (
    <Tap
      testID="thread"
      label={speech.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { id })}
      style={styles.place}
    >
      <Card style={styles.card}>
        <View>
          <Avatar name={other.displayName} uri={other.avatarUrl} size={48} />
          <CountBadge count={unreadCount} />
        </View>
        <View style={styles.words}>
          <View style={styles.top}>
            <Txt bold numberOfLines={1} style={styles.name}>
              {other.displayName}
            </Txt>
            {other.sample && <StatusPill label="Sample" tone="neutral" />}
            <Txt variant="tiny" color={unread ? 'brand' : 'muted'} style={styles.when}>
              {when}
            </Txt>
          </View>
          <Txt
            variant="small"
            color={refused ? 'error' : unread ? 'text' : 'muted'}
            bold={unread}
            numberOfLines={1}
          >
            {preview}
          </Txt>
        </View>
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({
  place: { marginHorizontal: space.md, marginBottom: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm + space.xs },
  words: { flex: 1, gap: space.xxs },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  when: { marginLeft: 'auto', flexShrink: 0 },
});
