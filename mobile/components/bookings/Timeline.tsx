import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { moneyText, type Booking, type TimelineEntry } from '@nearpaw/domain';
import { Card, Txt } from '@/components/ui';
import { palette, radius, space } from '@/constants';
import { zonedMomentText } from '@/lib/booking';

const EVENT_WORDS: Record<TimelineEntry['event'], string> = {
  draft: 'Priced',
  requested: 'Requested',
  accepted: 'Accepted',
  declined: 'Declined',
  cancelled: 'Cancelled',
  in_progress: 'Started',
  completed: 'Completed',
  expired: 'Expired',
  change_proposed: 'Change proposed',
  change_accepted: 'Change accepted',
  change_rejected: 'Change rejected',
  change_withdrawn: 'Change withdrawn',
  change_lapsed: 'Change lapsed',
  payment_failed: 'Payment failed',
  reviewed: 'Reviewed',
};

export function Timeline({ booking }: { booking: Booking }): ReactElement {
  const { timeline, timeZone, role, other, money, currency } = booking;
  const entries = timeline.filter(({ status }) => status !== 'draft');
  const inAll = entries.some(({ event }) => event === 'change_accepted') ? ' in all' : '';
  return (
    <Card testID="timeline">
      {entries.map(({ event, at, by, message }, index) => {
        const failed = event === 'payment_failed';
        const author = by && !failed ? ` by ${by === role ? 'you' : other.displayName}` : '';
        const when = zonedMomentText(at, timeZone);
        return (
          <Moment
            key={index}
            title={EVENT_WORDS[event] + author}
            line={message ? `${when}\n${message}` : when}
            failed={failed}
          />
        );
      })}
      {money.refundedCents > 0 && (
        <Moment
          title={`${moneyText(money.refundedCents, currency)} refunded${inAll}`}
          line={role === 'owner' ? 'To your card' : `To ${other.displayName}`}
        />
      )}
    </Card>
  );
}

function Moment(props: { title: string; line: string; failed?: boolean }): ReactElement {
  return (
    <View accessible style={styles.moment}>
      <View style={[styles.dot, props.failed && styles.failed]} />
      <View style={styles.words}>
        <Txt bold>{props.title}</Txt>
        <Txt variant="small" color="muted">
          {props.line}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  moment: { flexDirection: 'row', gap: space.sm + space.xs },
  dot: {
    width: 10,
    height: 10,
    marginTop: space.xs + space.xxs,
    borderRadius: radius.pill,
    backgroundColor: palette.brand,
  },
  failed: { backgroundColor: palette.error },
  words: { flex: 1 },
});
