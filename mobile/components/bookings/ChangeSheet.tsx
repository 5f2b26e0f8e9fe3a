import { useState, type ReactElement } from 'react';
import { MAX_VISITS } from '@nearpaw/domain';
import { StayFields } from '@/components/checkout';
import { Stepper, Txt } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { priceWallStay, wallStayOf, type WallStay } from '@/lib/booking';
import { changeNote } from './moneyWords';
import { StepSheet, type BookingFormProps } from './StepSheet';

export function ChangeSheet(props: BookingFormProps): ReactElement {
  const { booking } = props;
  const { unit, timeZone, other } = booking;
  const now = useNow();
  const [ownWall, setWall] = useState<WallStay>();
  const [ownVisits, setVisits] = useState<number>();
  const booked = wallStayOf(
    { startAt: new Date(booking.startAt), endAt: new Date(booking.endAt) },
    timeZone,
  );
  const wall = ownWall ?? booked;
  const visits = unit === 'per_visit' ? (ownVisits ?? booking.units) : undefined;
  const keepsStart = wall.start.day === booked.start.day && wall.start.time === booked.start.time;
  const { stay, quote, errors } = priceWallStay(wall, {
    rate: booking,
    timeZone,
    petCount: booking.pets.length,
    visits,
    // A start that stays where it is may be nearer than a new one could be.
    now: keepsStart ? new Date(0) : now,
  });
  const body = stay && {
    newStartAt: keepsStart ? booking.startAt : stay.startAt.toISOString(),
    newEndAt: stay.endAt.toISOString(),
    visits,
  };

  return (
    <StepSheet
      {...props}
      icon="calendar-range"
      title="Propose a change"
      subtitle={`Nothing changes until ${other.displayName} accepts`}
      path="changes"
      label="Send proposal"
      done="Proposal sent"
      onSubmit={(send) => body && send(body)}
    >
      <StayFields value={wall} onChange={setWall} {...{ errors, unit, timeZone, now }} />
      {visits !== undefined && (
        <Stepper
          label="Visits in all"
          value={visits}
          min={1}
          max={MAX_VISITS}
          onChange={setVisits}
        />
      )}
      {quote && (
        <Txt bold aria-live="polite">
          {changeNote(booking, quote)}
        </Txt>
      )}
    </StepSheet>
  );
}
