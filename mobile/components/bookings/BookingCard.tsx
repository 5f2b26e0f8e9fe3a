import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BookingSummary } from '@nearpaw/domain';
import { Card, Tap } from '@/components/ui';
import { space } from '@/constants';
import { ActionButtons } from './ActionButtons';
import { BookingDigest, digestSpeech } from './BookingDigest';

export function BookingCard({ booking }: { booking: BookingSummary }): ReactElement {
  const navigation = useNavigation();
  const { id, actions } = booking;
  return (
    <Card testID="booking" style={styles.card}>
      <Tap label={digestSpeech(booking)} onPress={() => navigation.navigate('Booking', { id })}>
        <BookingDigest booking={booking} />
      </Tap>
      {/* Keyed, since the list reuses a card for another booking. */}
      {actions.includes('accept') && <ActionButtons key={id} booking={booking} compact />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, marginHorizontal: space.md, marginBottom: space.sm + space.xs },
});
