import { wallReading, type InboxItem } from '@nearpaw/domain';
import { timeText, weekdayText } from '@/lib/booking';

export type InboxLine = { heading: string } | { item: InboxItem; when: string };

/** The list under Today and Earlier, by the phone's own clock. */
export function inboxLines(items: InboxItem[], now: Date): InboxLine[] {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = wallReading(now, timeZone).day;
  const groups: Record<'Today' | 'Earlier', InboxLine[]> = { Today: [], Earlier: [] };
  for (const item of items) {
    const { day, time } = wallReading(new Date(item.createdAt), timeZone);
    // The server's clock may be a little ahead of the phone's.
    if (day >= today) groups.Today.push({ item, when: timeText(time) });
    else groups.Earlier.push({ item, when: `${weekdayText(day)}, ${timeText(time)}` });
  }
  return Object.entries(groups).flatMap(([heading, lines]) =>
    lines.length > 0 ? [{ heading }, ...lines] : [],
  );
}
