import { router, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useLanguage } from '../../i18n/language';
import { ConfirmSheet } from '../../ui/confirm-sheet';

/** Goes to Home once the form is saved, and asks before a swipe or a tap on Back throws away what was typed. */
export function FormExit({
  form: { isChanged, isSaved },
}: {
  form: { isChanged: boolean; isSaved: boolean };
}) {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isChanged, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isSaved) router.dismissTo('/');
  }, [isSaved]);
  return (
    leaving && (
      <ConfirmSheet
        worksOffline
        title={t('child.discardTitle')}
        action={t('child.discard')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
