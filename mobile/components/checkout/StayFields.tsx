import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
  const close = (): void => setSheet(undefined);
  const zone = foreignZoneText(
    timeZone,
    value ? Object.values(value).map(({ day, time }) => instantAt(day, time, timeZone)) : [now],
  );

  const chooseDays = (days: DayRange): void => {
    const next = usualWallStay(days, unit, timeZone, now);
    const usual = value && usualWallStay(daysOf(value), unit, timeZone, now);
    if (next) onChange(keepingOwnTimes(next, value, usual));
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
              share={4}
              onPress={() => {
                setFirstDay(edge === 'end' ? value?.start.day : undefined);
                setSheet('days');
              }}
            />
            {value && (
              <Slot
                name={`${EDGE_WORDS[edge]} time`}
                icon="clock-outline"
                text={timeText(value[edge].time)}
                wrong={Boolean(errors[edge])}
                share={3}
                onPress={() => {
                  setTimed(edge);
                  setSheet('time');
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
        value={value && daysOf(value)}
        firstDay={firstDay}
        onFirstDay={setFirstDay}
        today={wallReading(now, timeZone).day}
        onChange={chooseDays}
      />
      {value && (
        <TimeSheet
          open={sheet === 'time'}
          onClose={close}
          title={`${EDGE_WORDS[timed]} time`}
          subtitle={[weekdayText(value[timed].day), zone].filter(Boolean).join(' · ')}
          value={value[timed].time}
          onChange={(time) => onChange({ ...value, [timed]: { ...value[timed], time } })}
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
  /** Its part of the row's width. */
  share: number;
  onPress: () => void;
}

function Slot({ name, icon, text, wrong, share, onPress }: SlotProps): ReactElement {
  return (
    <Tap
      label={`${name}, ${text}`}
      onPress={onPress}
      style={[styles.slot, { flex: share }, wrong && styles.wrong]}
    >
      <Icon name={icon} size={18} color={palette.brand} />
      <Txt style={styles.text}>{text}</Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm + space.xs },
  pair: { flexDirection: 'row', gap: space.sm },
  slot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm + space.xxs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field,
  },
  wrong: { borderColor: palette.error },
  zone: { flexDirection: 'row', alignItems: 'center', gap: space.xs + space.xxs },
  text: { flex: 1 },
});
