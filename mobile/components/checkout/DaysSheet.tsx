import type { ReactElement } from 'react';
import type { DayRange } from '@nearpaw/domain';
import { Button, DayRangeCalendar, Sheet } from '@/components/ui';
import { datesText } from '@/lib/search';

interface Props {
  open: boolean;
  onClose: () => void;
  onUse: () => void;
  /** The days when the sheet opened. A new first day keeps their last, if they were several. */
  before?: DayRange;
  value?: DayRange;
  /** The first day, while the next tap chooses the last. */
  firstDay?: string;
  onFirstDay: (day: string | undefined) => void;
  today: string;
  onChange: (days: DayRange) => void;
}

/** The first tap already makes a whole stay; a second one sets its last day. */
export function DaysSheet(props: Props): ReactElement {
  const { open, onClose, onUse, before, value, firstDay, onFirstDay, today, onChange } = props;
  const whole = value && { start: value.startDate, end: value.endDate };
  const keptEnd = before && before.endDate > before.startDate ? before.endDate : '';
  return (
    <Sheet
      open={open}
      onClose={onClose}
      icon="calendar-range"
      title="Dates"
      subtitle={firstDay ? 'Tap the last day' : 'Tap the first day, then the last'}
      footer={<Button label={value ? `Use ${datesText(value)}` : 'Done'} onPress={onUse} />}
    >
      <DayRangeCalendar
        value={whole}
        minDate={today}
        onChange={({ start: tapped }) => {
          const ends = firstDay !== undefined && tapped >= firstDay;
          onFirstDay(ends ? undefined : tapped);
          if (ends) onChange({ startDate: firstDay, endDate: tapped });
          else onChange({ startDate: tapped, endDate: keptEnd > tapped ? keptEnd : tapped });
        }}
      />
    </Sheet>
  );
}
