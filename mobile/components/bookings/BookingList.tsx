import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BookingTab, Role } from '@nearpaw/domain';
import { TabHeader } from '@/components/shell';
import { BoneRows, Notice, QueryView, Screen, Segments } from '@/components/ui';
import { space } from '@/constants';
import { useBookingTabs } from '@/hooks/useBookings';
import { useRole } from '@/hooks/useRole';
import { BookingCard } from './BookingCard';

const EMPTY: Record<BookingTab, { title: string } & Record<Role, string>> = {
  upcoming: {
    title: 'Nothing coming up',
    owner: 'A booking shows here once its caregiver accepts.',
    caregiver: 'A request shows here once you accept it.',
  },
  requests: {
    title: 'No requests waiting',
    owner: 'A request stays here until the caregiver answers, within 24 hours.',
    caregiver: 'Owners nearby can send you one while your listing is published.',
  },
  past: {
    title: 'No past bookings',
    owner: 'Completed, declined and cancelled bookings are kept here.',
    caregiver: 'Completed, declined and cancelled bookings are kept here.',
  },
};

const NEXT_STEP = {
  owner: { label: 'Find a caregiver', screen: 'Search' },
  caregiver: { label: 'Open your listing', screen: 'Listing' },
} as const;

// A new request goes to the top, and has to be seen there.
const FREE_POSITION = { disabled: true };

export function BookingList(): ReactElement {
  const navigation = useNavigation();
  const role = useRole();
  const { tab, choose, list, requests } = useBookingTabs(role);
  const [pulled, setPulled] = useState(false);
  const waiting = requests.data?.length;
  const count = waiting ? ` (${waiting}${requests.hasNextPage ? '+' : ''})` : '';
  const { label, screen } = NEXT_STEP[role];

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
                <Notice
                  icon="calendar-check-outline"
                  title={EMPTY[tab].title}
                  message={EMPTY[tab][role]}
                  action={{ label, onPress: () => navigation.navigate('Tabs', { screen }) }}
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
        onEndReached={() => list.hasNextPage && void list.fetchNextPage()}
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
