import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Booking } from '@nearpaw/domain';
import { MessageButton } from '@/components/chat';
import { PriceBreakdown } from '@/components/checkout';
import { Card, GradientHeader, QueryView, Screen, Section, Stars, Txt } from '@/components/ui';
import { useBooking } from '@/hooks/useBookings';
import { useBookingSeen } from '@/hooks/useInbox';
import { BookedPetCard } from './BookedPetCard';
import { BookingDigest } from './BookingDigest';
import { BookingFooter, hasFooter } from './BookingFooter';
import { ChangeCard } from './ChangeCard';
import { moneyNote } from './moneyWords';
import { NextStep } from './NextStep';
import { Timeline } from './Timeline';

export function BookingView({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const query = useBooking(id);
  const { data } = query;
  useBookingSeen(data?.id);
  return (
    <Screen
      header={<GradientHeader title="Booking" onBack={navigation.goBack} />}
      footer={data && hasFooter(data) && <BookingFooter booking={data} />}
    >
      <QueryView query={query}>{(booking) => <Details booking={booking} />}</QueryView>
    </Screen>
  );
}

function Details({ booking }: { booking: Booking }): ReactElement {
  const { pets, careNotes, note, role, other, pendingChange, review } = booking;
  return (
    <>
      <NextStep booking={booking} />
      {pendingChange && <ChangeCard booking={booking} change={pendingChange} />}
      <Card testID="summary" aria-live="polite">
        <BookingDigest booking={booking} />
      </Card>
      {!other.former && <MessageButton userId={other.id} compact />}
      {review && (
        <Section title={role === 'owner' ? 'Your review' : 'The owner’s review'}>
          <Card testID="review">
            <Stars rating={review.rating} size={22} />
            {review.text !== '' && <Txt>{review.text}</Txt>}
          </Card>
        </Section>
      )}
      {!(other.former && role === 'caregiver') && (
        <Section title="Pets">
          {pets.map((pet) => (
            <BookedPetCard key={pet.id} pet={pet} careNotes={careNotes[pet.id]} />
          ))}
        </Section>
      )}
      {note !== '' && (
        <Section title={role === 'owner' ? 'Your note' : 'The owner’s note'}>
          <Card>
            <Txt>{note}</Txt>
          </Card>
        </Section>
      )}
      <Section title="Price">
        <PriceBreakdown
          quote={booking}
          unit={booking.unit}
          petCount={pets.length}
          viewer={role}
          footnote={moneyNote(booking)}
        />
      </Section>
      <Section title="Timeline">
        <Timeline booking={booking} />
      </Section>
    </>
  );
}
