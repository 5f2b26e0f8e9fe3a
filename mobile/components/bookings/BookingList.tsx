import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '@/components/shell';
import { BoneRows, QueryView, Screen, Segments } from '@/components/ui';
import { space } from '@/constants';
import { useBookingTabs } from '@/hooks/useBookings';
import { useRole } from '@/hooks/useRole';
import { loadMore } from '@/lib/loadMore';
import { BookingCard } from './BookingCard';
import { NoBookings } from './NoBookings';

// A new request goes to the top, and has to be seen there.
const FREE_POSITION = { disabled: true };

export function BookingList(): ReactElement {
  const role = useRole();
  const { tab, choose, list, requests } = useBookingTabs(role);
  const [pulled, setPulled] = useState(false);
  const waiting = requests.data?.length;
  const count = waiting ? ` (${waiting}${requests.hasNextPage ? '+' : ''})` : '';

  const refresh = (): void => {
    setPulled(true);
    void Promise.all([list.refetch(), requests.refetch()]).then(() => setPulled(false));
  };

  return (
    <Screen header={<TabHeader title="Bookings" />} scroll={false}>
      <Segments
        label="Which bookings"
        options={[
          { value: 'upcoming', label: 'Upcoming' },
          { value: 'requests', label: `Requests${count}` },
          { value: 'past', label: 'Past' },
        ]}
        value={tab}
        onChange={choose}
        style={styles.tabs}
      />
      <FlashList
        key={tab}
        testID="bookings"
        data={list.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BookingCard booking={item} />}
        ListHeaderComponent={
          <View style={[styles.inset, list.isError && styles.failure]}>
            <QueryView
              query={list}
              empty={
                <NoBookings
                  role={role}
                  tab={tab}
                  onRequests={waiting ? () => choose('requests') : undefined}
                />
              }
            >
              {() => null}
            </QueryView>
          </View>
        }
        ListFooterComponent={
          <View style={[styles.inset, styles.foot]}>
            {list.isFetchingNextPage && <BoneRows count={1} />}
          </View>
        }
        onEndReached={() => void loadMore(list)}
        onEndReachedThreshold={1}
        refreshing={pulled}
        onRefresh={refresh}
        maintainVisibleContentPosition={FREE_POSITION}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { margin: space.md },
  inset: { paddingHorizontal: space.md },
  failure: { paddingBottom: space.sm },
  foot: { paddingBottom: space.lg },
});
