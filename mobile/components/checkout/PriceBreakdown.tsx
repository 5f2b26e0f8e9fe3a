import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNIT_NOUN, moneyText, type PriceUnit, type Quote, type Role } from '@nearpaw/domain';
import { Card, Txt } from '@/components/ui';
import { palette, space } from '@/constants';
import { countOf } from '@/lib/search';

interface Props {
  quote: Quote;
  unit: PriceUnit;
  petCount: number;
  /** The owner pays the fee on top, so a caregiver's sum is the subtotal. */
  viewer?: Role;
  /** Small print under the sum. */
  footnote?: string;
}

export function PriceBreakdown(props: Props): ReactElement {
  const { quote, unit, petCount, viewer = 'owner', footnote } = props;
  const { units, subtotalCents, feeCents, totalCents, currency } = quote;
  const money = (cents: number): string => moneyText(cents, currency);
  const rate = money(subtotalCents / units / petCount);
  const isOwner = viewer === 'owner';
  return (
    <Card testID="price">
      <Line
        name={`${rate} × ${countOf(units, UNIT_NOUN[unit])} × ${countOf(petCount, 'pet')}`}
        amount={money(subtotalCents)}
      />
      {isOwner && <Line name="Service fee (10%)" amount={money(feeCents)} />}
      <Line
        isSum
        name={isOwner ? 'Total' : 'Your price'}
        amount={money(isOwner ? totalCents : subtotalCents)}
      />
      {footnote ? (
        <Txt variant="small" color="muted">
          {footnote}
        </Txt>
      ) : null}
    </Card>
  );
}

function Line(props: { name: string; amount: string; isSum?: boolean }): ReactElement {
  const variant = props.isSum ? 'heading' : 'body';
  return (
    <View accessible style={[styles.line, props.isSum && styles.sum]}>
      <Txt variant={variant} color={props.isSum ? 'text' : 'muted'} style={styles.name}>
        {props.name}
      </Txt>
      <Txt variant={variant}>{props.amount}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.md },
  sum: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.line },
  name: { flexGrow: 1, flexShrink: 1 },
});
