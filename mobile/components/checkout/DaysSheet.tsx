import type { ReactElement } from 'react';
import type { DayRange } from '@nearpaw/domain';
import { Button, DayRangeCalendar, Sheet } from '@/components/ui';
import { datesText } from '@/lib/search';

interface Props {
  open: boolean;
  onClose: () => void;
  value?: DayRange;
  /** The first day, while the next tap chooses the last. */
  firstDay?: string;
  onFirstDay: (day: string | undefined) => void;
  today: string;
  onChange: (days: DayRange) => void;
}

/** The first tap already makes a whole stay of one day or night; a second one stretches it. */
export function DaysSheet(props: Props): ReactElement {
  const { open, onClose, value, firstDay, onFirstDay, today, onChange } = props;
  const whole = value && { start: value.startDate, end: value.endDate };
  return (
    <Sheet
      open={open}
      onClose={onClose}
      icon="calendar-range"
      title="Dates"
      subtitle={firstDay ? 'Tap the last day' : 'Tap the first day, then the last'}
      footer={<Button label={value ? `Use ${datesText(value)}` : 'Done'} onPress={onClose} />}
    >
      <DayRangeCalendar
        value={firstDay ? { start: firstDay } : whole}
        minDate={today}
        onChange={({ start, end }) => {
          onFirstDay(end ? undefined : start);
          onChange({ startDate: start, endDate: end ?? start });
        }}
      />
    </Sheet>
  );
}
