import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '@/components/shell';
import { BoneRows, Notice, QueryView, Screen } from '@/components/ui';
import { space } from '@/constants';
import { useNow } from '@/hooks/useNow';
import { useRole } from '@/hooks/useRole';
import { useThreads } from '@/hooks/useThreads';
import { loadMore } from '@/lib/loadMore';
import { OFFLINE_NOTE } from './offlineNote';
import { ThreadRow } from './ThreadRow';

const EMPTY = {
  owner: {
    message: 'Write to a caregiver from their profile, before or after you book.',
    label: 'Find a caregiver',
    screen: 'Search',
  },
  caregiver: {
    message: 'Owners’ messages show here. You can write first from any booking.',
    label: 'Open your bookings',
    screen: 'Bookings',
  },
} as const;

export function ThreadList(): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const threads = useThreads();
  const { message, label, screen } = EMPTY[useRole()];
  return (
    <Screen header={<TabHeader title="Chat" />} scroll={false} offlineNote={OFFLINE_NOTE}>
      <FlashList
        data={threads.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ThreadRow thread={item} now={now} />}
        ListHeaderComponent={
          <View style={styles.edge}>
            <QueryView
              query={threads}
              empty={
                <Notice
                  icon="chat-outline"
                  title="No messages yet"
                  message={message}
                  action={{ label, onPress: () => navigation.navigate('Tabs', { screen }) }}
                />
              }
            >
              {() => null}
            </QueryView>
          </View>
        }
        ListFooterComponent={
          <View style={styles.edge}>{threads.isFetchingNextPage && <BoneRows count={1} />}</View>
        }
        onEndReached={() => void loadMore(threads)}
        // A thread with a new message goes to the top, and has to be seen there.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  edge: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
