import { useState, type ReactElement } from 'react';
import { MAX_VISITS, usualVisits } from '@nearpaw/domain';
import { StayFields } from '@/components/checkout';
import { Stepper, Txt } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { priceWallStay, wallStayOf, type StayEdge, type WallStay } from '@/lib/booking';
import { changeNote } from './moneyWords';
import { StepSheet, type BookingFormProps } from './StepSheet';

export function ChangeSheet(props: BookingFormProps): ReactElement {
  const { booking } = props;
  const { unit, timeZone } = booking;
  const now = useNow();
  const [ownWall, setWall] = useState<WallStay>();
  const [ownVisits, setVisits] = useState<number>();
  const bookedStay = { startAt: new Date(booking.startAt), endAt: new Date(booking.endAt) };
  const booked = wallStayOf(bookedStay, timeZone);
  const wall = ownWall ?? booked;
  const perVisit = unit === 'per_visit';
  // One visit a day stays one a day, however many days there are.
  const keptVisits =
    perVisit && booking.units !== usualVisits(bookedStay, timeZone) ? booking.units : undefined;
  const keeps = (edge: StayEdge): boolean =>
    wall[edge].day === booked[edge].day && wall[edge].time === booked[edge].time;
  const keepsStart = keeps('start');
  const { stay, quote, errors } = priceWallStay(wall, {
    rate: booking,
    timeZone,
    petCount: booking.pets.length,
    visits: ownVisits ?? keptVisits,
    // A start that stays where it is may be nearer than a new one could be.
    now: keepsStart ? new Date(0) : now,
  });
  const visits = perVisit ? (ownVisits ?? quote?.units ?? booking.units) : undefined;
  const unchanged = keepsStart && keeps('end') && (visits ?? booking.units) === booking.units;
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
      subtitle="It counts once they accept"
      path="changes"
      label="Send proposal"
      unready={unchanged}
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
        <Txt bold={!unchanged} color={unchanged ? 'muted' : 'text'} aria-live="polite">
          {unchanged ? 'Tap a day or a time to change it.' : changeNote(booking, quote)}
        </Txt>
      )}
    </StepSheet>
  );
}
