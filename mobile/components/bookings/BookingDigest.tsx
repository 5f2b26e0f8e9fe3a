import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SERVICES, UNIT_NOUN, type BookingSummary } from '@nearpaw/domain';
import { Avatar, Icon, StatusPill, Txt } from '@/components/ui';
import { palette, serviceLook, space, type IconName } from '@/constants';
import { stayText } from '@/lib/booking';
import { countOf, listText } from '@/lib/search';
import { amountOf } from './moneyWords';
import { STATUS_LOOK } from './statusLook';

const PAYMENT_FAILED = 'Payment failed';

/** The pets of an owner who has deleted their account are only counted. */
const petsText = ({ pets }: BookingSummary): string =>
  pets.every(({ name }) => name)
    ? listText(pets.map(({ name }) => name))
    : countOf(pets.length, 'pet');

const careText = (booking: BookingSummary): string =>
  `${SERVICES[booking.service].label} for ${petsText(booking)} · ${countOf(booking.units, UNIT_NOUN[booking.unit])}`;

const changeText = ({ pendingChange, other }: BookingSummary): string | null =>
  pendingChange && (pendingChange.proposedBy === other.id ? 'Needs answer' : 'Change sent');

/** The digest as one sentence, for a screen reader: the words that show, in their order. */
export function digestSpeech(booking: BookingSummary): string {
  const money = amountOf(booking);
  return [
    booking.other.displayName,
    STATUS_LOOK[booking.status].label,
    changeText(booking),
    booking.paymentFailed && PAYMENT_FAILED,
    booking.other.sample && 'sample',
    money && `${money.amount} ${money.caption}`,
    careText(booking),
    stayText(booking),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Who, what, when and how much: the top of a booking's card and of its screen. */
export function BookingDigest({ booking }: { booking: BookingSummary }): ReactElement {
  const { displayName, avatarUrl, sample } = booking.other;
  const change = changeText(booking);
  const money = amountOf(booking);
  return (
    <View style={styles.digest}>
      <View style={styles.top}>
        <Avatar name={displayName} uri={avatarUrl} />
        <View style={styles.who}>
          <Txt bold numberOfLines={2}>
            {displayName}
          </Txt>
          <View style={styles.pills}>
            <StatusPill {...STATUS_LOOK[booking.status]} />
            {change && <StatusPill label={change} tone="waiting" />}
            {booking.paymentFailed && <StatusPill label={PAYMENT_FAILED} tone="error" />}
            {sample && <StatusPill label="Sample" tone="neutral" />}
          </View>
        </View>
        {money && (
          <View style={styles.money}>
            <Txt variant="heading">{money.amount}</Txt>
            <Txt variant="tiny" color="muted">
              {money.caption}
            </Txt>
          </View>
        )}
      </View>
      <Fact icon={serviceLook[booking.service].icon} text={careText(booking)} />
      <Fact icon="calendar-blank-outline" text={stayText(booking)} />
    </View>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={18} color={palette.brand} />
      <Txt variant="small" style={styles.factText}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  digest: { gap: space.sm },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm + space.xs,
    marginBottom: space.xs,
  },
  who: { flex: 1, minWidth: '50%', gap: space.xxs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  money: { alignItems: 'flex-end', marginLeft: 'auto' },
  fact: { flexDirection: 'row', gap: space.sm },
  factText: { flex: 1 },
});
