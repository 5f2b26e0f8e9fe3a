import { useState, type ReactElement } from 'react';
import type { DayRange } from '@nearpaw/domain';
import { Button, DayRangeCalendar, Sheet } from '@/components/ui';
import { datesText } from '@/lib/search';

interface Props {
  open: boolean;
  onClose: () => void;
  value?: DayRange;
  today: string;
  onChange: (days: DayRange) => void;
}

export function DaysSheet({ open, onClose, value, today, onChange }: Props): ReactElement {
  // The first tap already makes a whole stay of one day or night; a second one stretches it.
  const [firstDay, setFirstDay] = useState<string>();
  const whole = value && { start: value.startDate, end: value.endDate };
  const close = (): void => {
    setFirstDay(undefined);
    onClose();
  };
  return (
    <Sheet
      open={open}
      onClose={close}
      icon="calendar-range"
      title="Dates"
      subtitle={firstDay ? 'Now tap the last day' : 'Tap the first day, then the last'}
      footer={<Button label={value ? `Use ${datesText(value)}` : 'Done'} onPress={close} />}
    >
      <DayRangeCalendar
        value={firstDay ? { start: firstDay } : whole}
        minDate={today}
        onChange={({ start, end }) => {
          setFirstDay(end ? undefined : start);
          onChange({ startDate: start, endDate: end ?? start });
        }}
      />
    </Sheet>
  );
}
