type WithWeeks = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Asks `Intl` itself, whose 1 is Monday: expo-localization passes that on as its own Sunday. */
export function weekStart(): number {
  const locale: WithWeeks = new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale);
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
