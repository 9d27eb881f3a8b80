import { useLocales } from 'expo-localization';
import { createContext, useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { preferredLocale } from '@daily-play/domain/locales';
import { useDevice, useProvided } from '../data/contexts';
import { createTranslator, type Translator } from './translator';

const LanguageContext = createContext<Translator | null>(null);

/** Follows the device's list of languages until the parent has chosen one. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const chosen = useStore(useDevice().session.state, (session) => session.locale);
  const preferences = useLocales();
  const locale = chosen ?? preferredLocale(preferences.map(({ languageCode }) => languageCode));
  const tag = preferences.find(({ languageCode }) => languageCode === locale)?.languageTag;
  const translator = useMemo(() => createTranslator(locale, tag), [locale, tag]);
  return <LanguageContext value={translator}>{children}</LanguageContext>;
}

export const useLanguage = () => useProvided(LanguageContext);
