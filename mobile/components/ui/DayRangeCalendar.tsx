import { Suspense, type ReactElement } from 'react';
import { radius } from '@/constants';
import { Bone } from './Bone';
import { MonthGrid } from './deferred';
import type { MonthGridProps } from './MonthGrid';

/** A month at a time, in which two taps choose a span of days. */
export function DayRangeCalendar(props: MonthGridProps): ReactElement {
  return (
    <Suspense fallback={<Bone height={300} rounding={radius.lg} />}>
      <MonthGrid {...props} />
    </Suspense>
  );
}
