import { useNavigation } from '@react-navigation/native';
import { useId, useRef, type ReactElement } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { Banner, Bone, GradientHeader, Notice, QueryView, Screen } from '@/components/ui';
import { radius, space } from '@/constants';
import { useMessages, useReadUpTo } from '@/hooks/useMessages';
import { useNow } from '@/hooks/useNow';
import { useOutbox } from '@/hooks/useOutbox';
import { useAccountId } from '@/hooks/useSession';
import { useThread } from '@/hooks/useThreads';
import { Bubble } from './Bubble';
import { linesOf, type Line } from './lines';
import { OFFLINE_NOTE } from './offlineNote';
import { SendBox } from './SendBox';

/** A new message comes into view for a reader at the end, and leaves one further up in place. */
const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function ThreadView({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const list = useRef<FlatList<Line>>(null);
  const accountId = useAccountId();
  const now = useNow();
  const other = useThread(id)?.other;
  const { messages, latest, earlier, loadEarlier } = useMessages(id);
  const { unsent, send, remove } = useOutbox(id);
  useReadUpTo(messages.find(({ senderId }) => senderId !== accountId));
  const lines = linesOf(messages, unsent, accountId);
  const name = other?.displayName ?? 'Chat';
  const listId = useId();
  const idOf = ({ key }: Line): string => listId + encodeURIComponent(key);
  // A browser would read the list in its markup's order, newest first, unless told otherwise.
  const forReaders = Platform.OS === 'web' && {
    role: 'group' as const,
    'aria-label': 'Conversation',
    'aria-owns': lines.map(idOf).reverse().join(' '),
    tabIndex: 0 as const,
  };

  const sendAndShow = (text: string): void => {
    send(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <Screen
      scroll={false}
      offlineNote={OFFLINE_NOTE}
      header={
        <GradientHeader
          title={name}
          pill={other?.sample ? 'Sample account' : undefined}
          avatar={other && { name, uri: other.avatarUrl }}
          onBack={navigation.goBack}
        />
      }
      footer={other && <SendBox closed={other.former} onSend={sendAndShow} />}
    >
      <View style={[styles.inset, lines.length === 0 && styles.fill]}>
        <QueryView
          query={latest}
          loading={<BubbleBones />}
          isEmpty={() => lines.length === 0}
          empty={
            <Notice
              icon="chat-outline"
              title="No messages yet"
              message={other?.former ? undefined : 'Say hello, and ask what you need to know.'}
            />
          }
        >
          {() => null}
        </QueryView>
      </View>
      {lines.length > 0 && (
        // Inverted, so the newest message stays by the send box when the keyboard opens or earlier
        // pages load.
        <FlatList
          ref={list}
          testID="messages"
          {...forReaders}
          inverted
          data={lines}
          renderItem={({ item }) => (
            <Bubble id={idOf(item)} line={item} otherName={name} now={now} onRemove={remove} />
          )}
          ListFooterComponent={
            <View style={styles.inset}>
              {earlier.isFetching ? (
                <BubbleBones />
              ) : (
                earlier.error && (
                  <Banner
                    kind="warning"
                    message="Earlier messages didn’t load."
                    action={{ label: 'Try again', onPress: loadEarlier }}
                  />
                )
              )}
            </View>
          }
          onEndReached={() => !earlier.isError && loadEarlier()}
          onEndReachedThreshold={0.5}
          initialNumToRender={14}
          windowSize={7}
          maintainVisibleContentPosition={HOLD_PLACE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.lines}
        />
      )}
    </Screen>
  );
}

function BubbleBones(): ReactElement {
  return (
    <View style={styles.bones}>
      <Bone width="60%" height={52} rounding={radius.lg} />
      <Bone width="45%" height={52} rounding={radius.lg} style={styles.mine} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inset: { paddingHorizontal: space.md },
  lines: { paddingVertical: space.sm + space.xs },
  bones: { gap: space.sm, paddingVertical: space.md },
  mine: { alignSelf: 'flex-end' },
});
