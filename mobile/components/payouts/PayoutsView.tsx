import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '@/components/shell';
import { BoneRows, GroupHeading, Notice, QueryView, RefreshFailure, Screen } from '@/components/ui';
import { space } from '@/constants';
import { usePayouts, usePayoutSetUp } from '@/hooks/usePayouts';
import { EarningRow, EarningTotals } from './Earnings';
import { PayoutAccount } from './PayoutAccount';

export function PayoutsView(): ReactElement {
  const setUp = usePayoutSetUp();
  const inView = useIsFocused();
  const { data, error, fetchStatus, refetch, isFetchNextPageError, ...paging } = usePayouts(
    inView && setUp.isSuccess,
  );
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  const more = (): void => void paging.fetchNextPage();

  const head = (
    <View style={styles.head}>
      <QueryView query={{ data, fetchStatus, refetch, error: isFetchNextPageError ? null : error }}>
        {({ payoutReady, totals, items }) => (
          <>
            {totals.map((total) => (
              <EarningTotals key={total.currency} total={total} />
            ))}
            <PayoutAccount ready={payoutReady} setUp={setUp} />
            {items.length > 0 ? (
              <GroupHeading>Earnings</GroupHeading>
            ) : (
              <Notice
                icon="wallet-outline"
                title="No earnings yet"
                message="You earn your full price when a booking is completed. Each one will show here."
              />
            )}
          </>
        )}
      </QueryView>
    </View>
  );

  return (
    <Screen header={<TabHeader title="Payouts" />} scroll={false}>
      <FlashList
        data={data?.items}
        keyExtractor={({ bookingId }) => bookingId}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <EarningRow earning={item} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => paging.hasNextPage && fetchStatus === 'idle' && !error && more()}
        contentContainerStyle={styles.list}
        ListHeaderComponent={head}
        ListFooterComponent={
          paging.isFetchingNextPage ? (
            <BoneRows count={1} />
          ) : isFetchNextPageError ? (
            <RefreshFailure error={error} onRetry={more} />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.md, paddingBottom: space.xl },
  head: { gap: space.md, paddingBottom: space.sm },
  row: { paddingBottom: space.sm },
});
