import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SERVICES, moneyText, type Earning, type Payouts } from '@nearpaw/domain';
import { HeroCard, RowCard, StatusPill, Txt } from '@/components/ui';
import { serviceLook, space } from '@/constants';

export function EarningTotals({ total }: { total: Payouts['totals'][number] }): ReactElement {
  const { currency, paidCents, pendingCents } = total;
  return (
    <HeroCard
      title={moneyText(paidCents + pendingCents, currency)}
      subtitle={`Earned in ${currency} so far`}
      stats={[
        { label: 'Paid out', value: moneyText(paidCents, currency) },
        { label: 'On its way', value: moneyText(pendingCents, currency) },
      ]}
    />
  );
}

export function EarningRow({ earning }: { earning: Earning }): ReactElement {
  const { service, ownerName, reason, amountCents, currency, status, earnedAt } = earning;
  const day = new Date(earnedAt).toLocaleDateString('en-GB', { dateStyle: 'medium' });
  const what = reason === 'completed' ? SERVICES[service].label : 'Late cancellation';
  return (
    <RowCard
      {...serviceLook[service]}
      title={ownerName}
      subtitle={`${what} · ${day}`}
      right={
        <View style={styles.amount}>
          <Txt bold>{moneyText(amountCents, currency)}</Txt>
          {status === 'paid' ? (
            <StatusPill label="Paid" />
          ) : (
            <StatusPill label="Pending" tone="waiting" />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ amount: { alignItems: 'flex-end', gap: space.xxs } });
