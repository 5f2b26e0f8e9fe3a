import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  BoneRows,
  GradientHeader,
  GroupHeading,
  Notice,
  QueryView,
  RoundButton,
  Screen,
  useToasts,
} from '@/components/ui';
import { space } from '@/constants';
import { useInbox, useMarkInboxRead, useNotificationSubjects } from '@/hooks/useInbox';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { useUnread } from '@/hooks/useUnread';
import { loadMore } from '@/lib/loadMore';
import { inboxLines } from './inboxLines';
import { InboxRow } from './InboxRow';

function InboxHeader(): ReactElement {
  const navigation = useNavigation();
  const toasts = useToasts();
  const online = useOnline();
  const unread = useUnread('notifications');
  const { mutate, isPending } = useMarkInboxRead();
  return (
    <GradientHeader
      title="Notifications"
      pill={unread > 0 ? `${unread} unread` : undefined}
      onBack={navigation.goBack}
      right={
        unread > 0 && (
          <RoundButton
            icon="check-all"
            label="Mark all as read"
            busy={isPending}
            disabled={!online}
            onPress={() =>
              mutate({ all: true }, { onError: ({ message }) => toasts.error(message) })
            }
          />
        )
      }
    />
  );
}

const EMPTY = (
  <Notice
    icon="bell-outline"
    title="Nothing yet"
    message="News of your bookings and messages will show here."
  />
);

export function InboxView(): ReactElement {
  const inbox = useInbox();
  const { open } = useNotificationSubjects();
  const { bottom } = useSafeAreaInsets();
  const [pulled, setPulled] = useState(false);
  const lines = inboxLines(inbox.data ?? [], useNow());

  const refresh = (): void => {
    setPulled(true);
    void inbox.refetch().then(() => setPulled(false));
  };

  return (
    <Screen header={<InboxHeader />} scroll={false}>
      <FlashList
        testID="notifications"
        data={lines}
        keyExtractor={(line) => ('heading' in line ? line.heading : line.item.id)}
        getItemType={(line) => ('heading' in line ? 'heading' : 'row')}
        renderItem={({ item: line }) =>
          'heading' in line ? (
            <View style={styles.heading}>
              <GroupHeading>{line.heading}</GroupHeading>
            </View>
          ) : (
            <InboxRow {...line} onOpen={open} />
          )
        }
        ListHeaderComponent={
          <View style={styles.head}>
            <QueryView query={inbox} empty={EMPTY}>
              {() => null}
            </QueryView>
          </View>
        }
        ListFooterComponent={
          <View style={[styles.foot, { paddingBottom: space.md + bottom }]}>
            {inbox.isFetchingNextPage && <BoneRows count={1} />}
          </View>
        }
        onEndReached={() => void loadMore(inbox)}
        // No banner shows over this list, so a new notification has to be seen at its top.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReachedThreshold={1}
        refreshing={pulled}
        onRefresh={refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.md, paddingTop: space.sm },
  heading: { paddingHorizontal: space.md, paddingVertical: space.sm },
  foot: { paddingHorizontal: space.md },
});
