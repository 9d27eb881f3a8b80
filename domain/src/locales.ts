export const LOCALES = ['en', 'pl', 'uk', 'de', 'es', 'fr', 'it', 'ro'] as const;

export type Locale = (typeof LOCALES)[number];

const isLocale = (code: string | null): code is Locale => LOCALES.some((locale) => locale === code);

/** The first of the device's languages that the app speaks. */
export const preferredLocale = (languageCodes: (string | null)[]) => languageCodes.find(isLocale) ?? 'en';
