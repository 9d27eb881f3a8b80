import type { Activity } from '@daily-play/domain/api/shapes';
import type { Translator } from '../../i18n/translator';

/** "Motor · 14–24 months · 5 min", joined so that a line breaks neither inside the range nor before "min". */
export function factsOf(
  { area, minAgeMonths, maxAgeMonths, minutes }: Activity,
  t: Translator['t'],
  { ages = true } = {},
) {
  const range =
    ages && t('unit.monthRange', { from: minAgeMonths, count: maxAgeMonths }).replace('–', '–\u2060');
  return [t(`area.${area}`), range, t('unit.minutes', { minutes }).replace(' ', '\u00A0')]
    .filter(Boolean)
    .join(' · ');
}
