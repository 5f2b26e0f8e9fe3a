import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Segments, Sheet, Tap, Txt, useLargeText } from '@/components/ui';
import { palette, radius, space } from '@/constants';
import { timeText } from '@/lib/booking';

interface Props {
  open: boolean;
  onClose: () => void;
  onUse: () => void;
  title: string;
  subtitle: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
}

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const QUARTERS = ['00', '15', '30', '45'].map((value) => ({ value, label: `:${value}` }));

/** Works on digits alone. The platforms' pickers work on instants in the phone's own zone. */
export function TimeSheet({ value, onChange, onUse, ...sheet }: Props): ReactElement {
  const minutes = value.slice(3);
  const large = useLargeText();
  return (
    <Sheet
      {...sheet}
      icon="clock-outline"
      footer={<Button label={`Use ${timeText(value)}`} onPress={onUse} />}
    >
      <View role="radiogroup" aria-label="Hour" style={styles.grid}>
        {HOURS.map((hour) => {
          const time = `${hour}:${minutes}`;
          const selected = time === value;
          return (
            <Tap
              key={hour}
              role="radio"
              label={timeText(time)}
              selected={selected}
              onPress={() => onChange(time)}
              style={[styles.hour, large && styles.wide, selected && styles.chosen]}
            >
              <Txt variant="small" bold center color={selected ? 'onBrand' : 'text'}>
                {timeText(time)}
              </Txt>
            </Tap>
          );
        })}
      </View>
      <Segments
        label="Minutes"
        options={QUARTERS}
        value={minutes}
        onChange={(next) => onChange(value.slice(0, 3) + next)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + space.xxs },
  hour: {
    flexBasis: '22%',
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  wide: { flexBasis: '45%' },
  chosen: { borderColor: palette.brand, backgroundColor: palette.brand },
});
