/** 0 is Sunday. In a browser expo-localization numbers the days differently than on a phone, so this asks Intl itself. */
export function useFirstWeekday() {
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? 1) % 7;
}
