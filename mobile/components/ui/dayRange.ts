/** Days as `YYYY-MM-DD`, both included. The end is missing until the second tap. */
export interface DaySpan {
  start: string;
  end?: string;
}

export const spanHolds = ({ start, end = start }: DaySpan, day: string): boolean =>
  start <= day && day <= end;

/** The choice after a tap. A day that can't end the begun span starts a new one. */
export function spanAfterTap(span: DaySpan | undefined, day: string, blocked: DaySpan[]): DaySpan {
  if (!span || span.end !== undefined || day < span.start) return { start: day };
  const whole = { start: span.start, end: day };
  return blocked.some(({ start }) => spanHolds(whole, start)) ? { start: day } : whole;
}
