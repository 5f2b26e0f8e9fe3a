import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { PET_WORDS, type Booking } from '@nearpaw/domain';
import { PriceBreakdown } from '@/components/checkout';
import {
  Banner,
  Card,
  GradientHeader,
  QueryView,
  RowCard,
  Screen,
  Section,
  Stars,
  Txt,
} from '@/components/ui';
import { petIcon } from '@/constants';
import { useBooking } from '@/hooks/useBookings';
import { foreignZoneText, momentText } from '@/lib/booking';
import { BookingDigest } from './BookingDigest';
import { BookingFooter, hasFooter } from './BookingFooter';
import { ChangeCard } from './ChangeCard';
import { moneyNote } from './moneyWords';
import { Timeline } from './Timeline';

export function BookingView({ id }: { id: string }): ReactElement {
  const navigation = useNavigation();
  const query = useBooking(id);
  const { data } = query;
  return (
    <Screen
      header={<GradientHeader title="Booking" onBack={navigation.goBack} />}
      footer={data && hasFooter(data) && <BookingFooter booking={data} />}
    >
      <QueryView query={query}>{(booking) => <Details booking={booking} />}</QueryView>
    </Screen>
  );
}

function Waiting({ booking }: { booking: Booking }): ReactNode {
  const { status, dueAt, timeZone, role, other } = booking;
  if (status !== 'requested' || !dueAt) return null;
  const zone = foreignZoneText(timeZone, [dueAt]);
  const deadline = `${momentText(dueAt, timeZone)}${zone ? ` (${zone})` : ''}`;
  return role === 'owner' ? (
    <Banner
      kind="success"
      title="Request sent"
      message={`${other.displayName} has until ${deadline} to answer.`}
    />
  ) : (
    <Banner kind="warning" message={`Answer by ${deadline}, or this request expires.`} />
  );
}

function Details({ booking }: { booking: Booking }): ReactElement {
  const { pets, careNotes, note, role, other, timeline, pendingChange, review } = booking;
  const latest = timeline.at(-1);
  return (
    <>
      {latest?.event === 'payment_failed' && latest.message ? (
        <Banner kind="error" title="The payment failed" message={latest.message} />
      ) : (
        <Waiting booking={booking} />
      )}
      <Card testID="summary" aria-live="polite">
        <BookingDigest booking={booking} />
      </Card>
      {pendingChange && <ChangeCard booking={booking} change={pendingChange} />}
      {review && (
        <Section title={role === 'owner' ? 'Your review' : `Review from ${other.displayName}`}>
          <Card testID="review">
            <Stars rating={review.rating} size={22} />
            {review.text !== '' && <Txt>{review.text}</Txt>}
          </Card>
        </Section>
      )}
      <Section title="Pets">
        {pets.map(({ id, name, type, weightKg, birthYear }) => (
          <RowCard
            key={id}
            icon={petIcon[type]}
            title={name}
            subtitle={[
              `${PET_WORDS[type].label} · ${weightKg} kg`,
              birthYear && ` · born ${birthYear}`,
              careNotes[id] && `\nCare notes: ${careNotes[id]}`,
            ]
              .filter(Boolean)
              .join('')}
          />
        ))}
      </Section>
      {note !== '' && (
        <Section title={role === 'owner' ? 'Your note' : `Note from ${other.displayName}`}>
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
