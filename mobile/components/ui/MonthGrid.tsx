import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { palette, radius, space } from '@/constants';
import { weekStart } from '@/lib/weekStart';
import { spanAfterTap, spanHolds, type DaySpan } from './dayRange';
import { RoundButton } from './RoundButton';
import { Tap } from './Tap';
import { Txt } from './Txt';

export interface MonthGridProps {
  value?: DaySpan;
  /** Called on each tap: first with a start alone, then with an end too (maybe the same day). */
  onChange: (span: DaySpan) => void;
  minDate?: string;
  maxDate?: string;
  /** Tinted, and still open to choice. */
  marked?: DaySpan[];
  /** What a screen reader says of a marked day. */
  markedMeaning?: string;
  /** Can't be chosen or spanned. */
  blocked?: DaySpan[];
}

const GridContext = createContext<MonthGridProps>({ onChange: () => undefined });

const dayWords = (day: string, parts: Intl.DateTimeFormatOptions): string =>
  new Date(day).toLocaleDateString('en-GB', { ...parts, timeZone: 'UTC' });

function DayCell({ date }: { date?: { dateString: string; day: number } }): ReactElement | null {
  const grid = use(GridContext);
  if (!date) return null;
  const { value, minDate, maxDate, marked = [], blocked = [], markedMeaning = 'marked' } = grid;
  const day = date.dateString;
  const isBlocked = blocked.some((span) => spanHolds(span, day));
  const isMarked = marked.some((span) => spanHolds(span, day));
  const chosen = value !== undefined && spanHolds(value, day);
  const first = day === value?.start;
  const last = day === (value?.end ?? value?.start);
  const words = dayWords(day, { day: 'numeric', month: 'long', year: 'numeric' });
  return (
    <Tap
      label={isMarked ? `${words}, ${markedMeaning}` : words}
      testID={`day-${day}`}
      selected={chosen}
      disabled={isBlocked || day < (minDate ?? day) || day > (maxDate ?? day)}
      onPress={() => grid.onChange(spanAfterTap(value, day, blocked))}
      style={[styles.day, chosen && styles.within, first && styles.first, last && styles.last]}
    >
      <View style={[styles.disc, isMarked && styles.marked, (first || last) && styles.edge]}>
        <Txt
          color={first || last ? 'onBrand' : isMarked ? 'waiting' : 'text'}
          bold={chosen || isMarked}
          maxFontSizeMultiplier={1.5}
          style={isBlocked && styles.struck}
        >
          {date.day}
        </Txt>
      </View>
    </Tap>
  );
}

const FIRST_DAY = weekStart();
const FROM_SUNDAY = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const WEEKDAYS = [...FROM_SUNDAY.slice(FIRST_DAY), ...FROM_SUNDAY.slice(0, FIRST_DAY)];

interface HeadProps {
  month: { toString: (pattern: string) => string };
  addMonth: (count: number) => void;
}

function MonthHead({ month, addMonth }: HeadProps): ReactElement {
  const { minDate, maxDate } = use(GridContext);
  const shown = month.toString('yyyy-MM');
  return (
    <View style={styles.head}>
      <View style={styles.row}>
        <RoundButton
          on="light"
          icon="chevron-left"
          label="Previous month"
          disabled={minDate !== undefined && shown <= minDate.slice(0, 7)}
          onPress={() => addMonth(-1)}
        />
        <Txt aria-live="polite" variant="heading" center style={styles.cell}>
          {month.toString('MMMM yyyy')}
        </Txt>
        <RoundButton
          on="light"
          icon="chevron-right"
          label="Next month"
          disabled={maxDate !== undefined && shown >= maxDate.slice(0, 7)}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((name) => (
          <Txt
            key={name}
            variant="tiny"
            color="muted"
            center
            maxFontSizeMultiplier={1.5}
            style={styles.cell}
          >
            {name}
          </Txt>
        ))}
      </View>
    </View>
  );
}

const THEME = { calendarBackground: palette.clear, weekVerticalMargin: 1 };

export function MonthGrid(props: MonthGridProps): ReactElement {
  return (
    <GridContext value={props}>
      <Calendar
        current={props.value?.start ?? props.minDate}
        firstDay={FIRST_DAY}
        hideExtraDays
        dayComponent={DayCell}
        customHeader={MonthHead}
        theme={THEME}
        style={styles.month}
      />
    </GridContext>
  );
}

const styles = StyleSheet.create({
  month: { paddingLeft: 0, paddingRight: 0 },
  head: { gap: space.sm, paddingBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  day: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  within: { backgroundColor: palette.brandHalo },
  first: { borderTopLeftRadius: radius.xl, borderBottomLeftRadius: radius.xl },
  last: { borderTopRightRadius: radius.xl, borderBottomRightRadius: radius.xl },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  marked: { backgroundColor: palette.waitingTint },
  edge: { backgroundColor: palette.brand },
  struck: { textDecorationLine: 'line-through' },
});
