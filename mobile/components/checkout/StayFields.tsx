import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { instantAt, wallReading, type DayRange, type PriceUnit } from '@nearpaw/domain';
import { FieldFrame, Icon, Tap, Txt } from '@/components/ui';
import { palette, radius, space, type IconName } from '@/constants';
import {
  daysOf,
  foreignZoneText,
  keepingOwnTimes,
  timeText,
  usualWallStay,
  weekdayText,
} from '@/lib/booking';
import type { StayEdge, StayErrors, WallStay } from '@/lib/booking';
import { DaysSheet } from './DaysSheet';
import { TimeSheet } from './TimeSheet';

interface Props {
  value?: WallStay;
  onChange: (stay: WallStay) => void;
  errors: StayErrors;
  /** Decides the hours that newly chosen days start with. */
  unit: PriceUnit;
  /** The caregiver's. */
  timeZone: string;
  now: Date;
}

const EDGE_WORDS = { start: 'Start', end: 'End' };

/** A stay's start and end on the caregiver's wall clock. Check its value with `priceWallStay`. */
export function StayFields({ value, onChange, errors, unit, timeZone, now }: Props): ReactElement {
  const [sheet, setSheet] = useState<'days' | 'time'>();
  const [timed, setTimed] = useState<StayEdge>('start');
  const [firstDay, setFirstDay] = useState<string>();
  // What a sheet shows counts only once it is used.
  const [trial, setTrial] = useState<WallStay>();
  const open = (next: typeof sheet): void => {
    setTrial(value);
    setSheet(next);
  };
  const close = (): void => setSheet(undefined);
  const adopt = (): void => {
    if (trial) onChange(trial);
    close();
  };
  const zone = foreignZoneText(
    timeZone,
    value ? Object.values(value).map(({ day, time }) => instantAt(day, time, timeZone)) : [now],
  );

  const chooseDays = (days: DayRange): void => {
    const next = usualWallStay(days, unit, timeZone, now);
    const usual = value && usualWallStay(daysOf(value), unit, timeZone, now);
    if (next) setTrial(keepingOwnTimes(next, value, usual));
  };

  return (
    <View style={styles.fields}>
      {(['start', 'end'] as const).map((edge) => (
        <FieldFrame key={edge} label={EDGE_WORDS[edge]} error={errors[edge]}>
          <View style={styles.pair}>
            <Slot
              name={`${EDGE_WORDS[edge]} day`}
              icon="calendar-blank-outline"
              text={value ? weekdayText(value[edge].day) : 'Choose a day'}
              wrong={Boolean(errors[edge])}
              style={styles.day}
              onPress={() => {
                setFirstDay(edge === 'end' ? value?.start.day : undefined);
                open('days');
              }}
            />
            {value && (
              <Slot
                name={`${EDGE_WORDS[edge]} time`}
                icon="clock-outline"
                text={timeText(value[edge].time)}
                wrong={Boolean(errors[edge])}
                style={styles.time}
                onPress={() => {
                  setTimed(edge);
                  open('time');
                }}
              />
            )}
          </View>
        </FieldFrame>
      ))}
      {zone && (
        <View style={styles.zone}>
          <Icon name="earth" size={16} color={palette.waiting} />
          <Txt variant="small" color="waiting" style={styles.text}>
            Times are in {zone}, where the caregiver is.
          </Txt>
        </View>
      )}
      <DaysSheet
        open={sheet === 'days'}
        onClose={close}
        onUse={adopt}
        before={value && daysOf(value)}
        value={trial && daysOf(trial)}
        firstDay={firstDay}
        onFirstDay={setFirstDay}
        today={wallReading(now, timeZone).day}
        onChange={chooseDays}
      />
      {trial && (
        <TimeSheet
          open={sheet === 'time'}
          onClose={close}
          onUse={adopt}
          title={`${EDGE_WORDS[timed]} time`}
          subtitle={[weekdayText(trial[timed].day), zone].filter(Boolean).join(' · ')}
          value={trial[timed].time}
          onChange={(time) => setTrial({ ...trial, [timed]: { ...trial[timed], time } })}
        />
      )}
    </View>
  );
}

interface SlotProps {
  name: string;
  icon: IconName;
  text: string;
  wrong: boolean;
  style: ViewStyle;
  onPress: () => void;
}

function Slot({ name, icon, text, wrong, style, onPress }: SlotProps): ReactElement {
  return (
    <Tap
      label={`${name}, ${text}`}
      onPress={onPress}
      style={[styles.slot, style, wrong && styles.wrong]}
    >
      <Icon name={icon} size={18} color={palette.brand} />
      <Txt style={styles.text}>{text}</Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm + space.xs },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  day: { flexGrow: 1 },
  time: { minWidth: '44%' },
  slot: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  wrong: { borderColor: palette.error },
  zone: { flexDirection: 'row', alignItems: 'center', gap: space.xs + space.xxs },
  text: { flexShrink: 1 },
});
