import { router } from 'expo-router';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';

export function NotFoundScreen() {
  const { t } = useLanguage();
  return (
    <Screen title={t('trouble.notFound')}>
      <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
    </Screen>
  );
}
