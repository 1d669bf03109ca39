const MONDAY = 1;

type Locale = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

export function firstWeekday(): number {
  const locale: Locale = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
