import type { ReactElement } from 'react';
import { UNIT_NOUN, type Booking, type ChangeProposal } from '@nearpaw/domain';
import { Card, Section, Txt } from '@/components/ui';
import { stayText } from '@/lib/booking';
import { countOf } from '@/lib/search';
import { ActionButtons } from './ActionButtons';
import { changeNote } from './moneyWords';

interface Props {
  booking: Booking;
  change: ChangeProposal;
}

export function ChangeCard({ booking, change }: Props): ReactElement {
  const { other, timeZone, unit, role, totalCents } = booking;
  const { newStartAt, newEndAt, newUnits, newSubtotalCents, newTotalCents } = change;
  const isTheirs = change.proposedBy === other.id;
  return (
    <Section title={isTheirs ? 'Change to answer' : 'Your proposed change'}>
      <Card testID="change">
        <Txt variant="small" color="muted">
          {isTheirs
            ? `${other.displayName} asks for these times instead:`
            : `Waiting for ${other.displayName} to answer:`}
        </Txt>
        <Txt>
          {stayText({ startAt: newStartAt, endAt: newEndAt, timeZone })} ·{' '}
          {countOf(newUnits, UNIT_NOUN[unit])}
        </Txt>
        <Txt bold>
          {changeNote(booking, { subtotalCents: newSubtotalCents, totalCents: newTotalCents })}
        </Txt>
        {role === 'owner' && newTotalCents !== totalCents && (
          <Txt variant="small" color="muted">
            Once accepted, the difference is {newTotalCents > totalCents ? 'charged' : 'refunded'}{' '}
            to your card.
          </Txt>
        )}
        <ActionButtons booking={booking} changeId={change.id} compact />
      </Card>
    </Section>
  );
}
