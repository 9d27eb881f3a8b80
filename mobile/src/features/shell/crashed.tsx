import type { ErrorBoundaryProps } from 'expo-router';
import { useDevice } from '../../data/contexts';
import { LanguageProvider, useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { TriangleAlertIcon } from '../../ui/icons';
import { Column } from '../../ui/layout';
import { Message } from '../../ui/message';
import { space, useTheme } from '../../ui/theme';

function CrashMessage({ retry }: ErrorBoundaryProps) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const { session } = useDevice();

  /** What was saved may be the cause, and all of it can be fetched again. Unsent writes are not touched. */
  function startAfresh() {
    const cache = session.state.getState().account?.cache;
    for (const key of cache?.keys() ?? []) cache?.delete(key);
    return retry();
  }
  return (
    <Column
      fill
      style={{ justifyContent: 'center', padding: space.page, backgroundColor: colors.background }}
    >
      <Message icon={TriangleAlertIcon} title={t('trouble.crashed')} body={t('trouble.crashedBody')}>
        <Button label={t('common.tryAgain')} onPress={startAfresh} />
      </Message>
    </Column>
  );
}

export const Crashed = (props: ErrorBoundaryProps) => (
  <LanguageProvider>
    <CrashMessage {...props} />
  </LanguageProvider>
);
