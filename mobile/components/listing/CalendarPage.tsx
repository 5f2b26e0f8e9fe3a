import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { wallReading, type BlockedDays, type DayRange } from '@nearpaw/domain';
import {
  Banner,
  Button,
  Card,
  DayRangeCalendar,
  GroupHeading,
  QueryView,
  RowCard,
  Screen,
  Txt,
  useToasts,
  type DaySpan,
} from '@/components/ui';
import { space, tones } from '@/constants';
import { useBlockDays, useBlockedDays, useUnblockDays } from '@/hooks/useBlockedDays';
import { useNow } from '@/hooks/useNow';
import { foreignZoneText } from '@/lib/booking';
import { datesText } from '@/lib/search';

interface Props {
  header: ReactNode;
  timeZone: string;
  /** Above the calendar. */
  children: ReactNode;
}

export function CalendarPage({ header, timeZone, children }: Props): ReactElement {
  const now = useNow();
  const today = wallReading(now, timeZone).day;
  const zone = foreignZoneText(timeZone, [now]);
  const [span, setSpan] = useState<DaySpan>();
  const toasts = useToasts();
  const blocks = useBlockedDays();
  const block = useBlockDays();
  const days = span && { startDate: span.start, endDate: span.end ?? span.start };

  function choose(next: DaySpan | undefined): void {
    if (block.error) block.reset();
    setSpan(next);
  }

  function submit(range: DayRange): void {
    block.mutate(range, {
      onSuccess: () => {
        setSpan((latest) => (latest === span ? undefined : latest));
        toasts.success(`Blocked ${datesText(range)}`);
      },
    });
  }

  const footer = days && (
    <>
      {block.error && <Banner kind="error" message={block.error.message} />}
      <View style={{ flexDirection: 'row', gap: space.sm }}>
        <Button compact variant="secondary" label="Clear" onPress={() => choose(undefined)} />
        <Button
          compact
          label={`Block ${datesText(days)}`}
          busy={block.isPending}
          needsConnection
          onPress={() => submit(days)}
          style={{ flex: 1 }}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {children}
      <Card style={{ paddingHorizontal: space.sm }}>
        <DayRangeCalendar
          value={span}
          onChange={choose}
          minDate={today}
          marked={blocks.data?.map(({ startDate, endDate }) => ({
            start: startDate,
            end: endDate,
          }))}
          markedMeaning="blocked"
        />
        <Txt variant="small" color="muted" center>
          {`Tap a day, or a first and a last day, to block it.${zone ? ` Days are in ${zone}.` : ''}`}
        </Txt>
      </Card>
      <GroupHeading>Blocked dates</GroupHeading>
      <QueryView
        query={blocks}
        empty={
          <RowCard
            icon="calendar-check-outline"
            title="Nothing blocked"
            subtitle="Owners can ask for any day that isn’t booked."
          />
        }
      >
        {(list) => list.map((blocked) => <BlockRow key={blocked.id} block={blocked} />)}
      </QueryView>
    </Screen>
  );
}

function BlockRow({ block }: { block: BlockedDays }): ReactElement {
  const toasts = useToasts();
  const unblock = useUnblockDays();
  const dates = datesText(block);
  const years = new Set([block.startDate, block.endDate].map((day) => day.slice(0, 4)));
  return (
    <RowCard
      icon="calendar-remove"
      tint={tones.waiting}
      title={dates}
      subtitle={[...years].join('–')}
      right={
        <Button
          compact
          variant="secondary"
          label="Unblock"
          hint={dates}
          busy={unblock.isPending}
          needsConnection
          onPress={() =>
            unblock.mutate(block.id, { onError: ({ message }) => toasts.error(message) })
          }
        />
      }
    />
  );
}
