import { useState, type ReactNode } from 'react';
import {
  MAX_STAY_DAYS,
  MAX_VISITS,
  SERVICES,
  UNIT_NOUN,
  countUnits,
  shiftDay,
  stayForDates,
} from '@nearpaw/domain';
import { Banner, Card, DayRangeCalendar, Stepper, Txt, type DaySpan } from '@/components/ui';
import type { EditFilters } from '@/hooks/useSearchFilters';
import { countOf, datesText, isPerVisit, todayAt } from '@/lib/search';
import type { SearchFilters, SearchSpot } from '@/lib/search';

interface Props {
  place: SearchSpot;
  filters: SearchFilters;
  edit: EditFilters;
}

/** What the chosen days come to for the chosen service. */
function StayLength({ place, filters, edit, now }: Props & { now: Date }): ReactNode {
  const { dates, service, visits } = filters;
  if (!dates)
    return (
      <Txt color="muted" center>
        Tap the first day, then the last.
      </Txt>
    );
  if (!service) {
    return (
      <Txt bold center>
        {datesText(dates)}
      </Txt>
    );
  }
  const { unit, label } = SERVICES[service];
  const stay = stayForDates(dates, unit, place.timeZone, now);
  if (!stay)
    return (
      <Banner kind="warning" message={`${label} can’t start this soon. Choose a later day.`} />
    );
  const usual = countUnits(unit, stay, place.timeZone);
  if (!usual.ok) return <Banner kind="warning" message={usual.message} />;
  if (!isPerVisit(service)) {
    return (
      <Txt bold center>{`${datesText(dates)} · ${countOf(usual.value, UNIT_NOUN[unit])}`}</Txt>
    );
  }
  return (
    <Stepper
      label="Visits in all"
      value={visits ?? usual.value}
      min={1}
      max={MAX_VISITS}
      onChange={(count) =>
        edit((before) => ({ ...before, visits: count === usual.value ? undefined : count }))
      }
    />
  );
}

export function DatesPane(props: Props & { hasPets: boolean }): ReactNode {
  const { place, filters, hasPets, edit } = props;
  const [now] = useState(() => new Date());
  const [span, setSpan] = useState<DaySpan | undefined>(
    filters.dates && { start: filters.dates.startDate, end: filters.dates.endDate },
  );

  const choose = (next: DaySpan): void => {
    const dates = { startDate: next.start, endDate: next.end ?? next.start };
    setSpan(next);
    // A number of visits belongs to the days that it was chosen for.
    edit((before) => ({ ...before, dates, visits: undefined }));
  };

  return (
    <>
      <DayRangeCalendar
        value={span}
        onChange={choose}
        minDate={todayAt(place, now)}
        maxDate={span && !span.end ? shiftDay(span.start, MAX_STAY_DAYS - 1) : undefined}
      />
      <Card aria-live="polite">
        <StayLength {...props} now={now} />
        {filters.dates && !(filters.service && hasPets) && (
          <Txt variant="small" color="muted" center>
            Choose pets and a service to see the whole price.
          </Txt>
        )}
      </Card>
    </>
  );
}
