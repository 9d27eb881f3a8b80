import { useState } from 'react';
import { LOCALES, type Locale } from '@daily-play/domain/locales';
import { useAccount, useOnline } from '../../data/contexts';
import { useLanguage } from '../../i18n/language';
import { CATALOGUES } from '../../i18n/translator';
import { LanguagesIcon } from '../../ui/icons';
import { ChoiceRow, Group, ListRow } from '../../ui/list';
import { Note } from '../../ui/note';
import { Sheet } from '../../ui/sheet';

export function LanguageRow() {
  const { t, locale: current } = useLanguage();
  const { queue } = useAccount();
  const isOnline = useOnline();
  const [isOpen, setOpen] = useState(false);

  function choose(locale: Locale) {
    queue.push({ kind: 'settings', settings: { locale } });
    setOpen(false);
  }
  return (
    <>
      <ListRow
        icon={LanguagesIcon}
        title={t('settings.language')}
        detail={t('languageName')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.language')} onClose={() => setOpen(false)}>
          {!isOnline && <Note text={t('settings.languageLater')} />}
          <Group choiceOf={t('settings.language')}>
            {LOCALES.map((locale) => (
              <ChoiceRow
                key={locale}
                title={CATALOGUES[locale].languageName}
                accessibilityLanguage={locale}
                checked={locale === current}
                onPress={() => choose(locale)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
