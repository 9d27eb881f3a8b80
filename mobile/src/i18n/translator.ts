// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { getOrMake } from '@daily-play/domain/collections';
import type { LocalDate } from '@daily-play/domain/dates';
import type { Locale } from '@daily-play/domain/locales';
import de from './catalogues/de.json';
import en from './catalogues/en.json';
import es from './catalogues/es.json';
import fr from './catalogues/fr.json';
import it from './catalogues/it.json';
import pl from './catalogues/pl.json';
import ro from './catalogues/ro.json';
import uk from './catalogues/uk.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const CATALOGUES = { en, pl, uk, de, es, fr, it, ro } satisfies Record<Locale, object>;

const DATE_STYLES = {
  weekdayAndDay: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
} as const;

export type Translator = ReturnType<typeof createTranslator>;

/** `tag` is the language with its region, which decides how dates are written. */
export function createTranslator(locale: Locale, tag: string = locale === 'en' ? 'en-GB' : locale) {
  const i18n = createInstance();
  void i18n.init({
    lng: locale,
    resources: { [locale]: { translation: CATALOGUES[locale] } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  const formats = new Map<string, Intl.DateTimeFormat>();

  return {
    locale,
    tag,
    t: i18n.t,
    /** A date parses as midnight UTC, so formatting in UTC gives the same date back anywhere. */
    formatDate: (date: LocalDate, style: keyof typeof DATE_STYLES) =>
      getOrMake(
        formats,
        style,
        () => new Intl.DateTimeFormat(tag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
      ).format(new Date(date)),
  };
}

/** For a date that starts a line, in the languages that write weekdays and months in lower case. */
export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
