import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../data/contexts';
import { problemOf } from '../data/notices';
import { useAction } from '../data/use-action';
import { useLanguage } from '../i18n/language';
import { Button } from './button';
import { CloudOffIcon } from './icons';
import { Column } from './layout';
import { Message } from './message';
import { radius, useTheme } from './theme';

const styles = StyleSheet.create({ bone: { height: 82, borderRadius: radius.card } });

function Skeleton() {
  const { colors } = useTheme();
  const { t } = useLanguage();
  return (
    <Column gap="m" accessible role="progressbar" aria-label={t('common.loading')}>
      {[1, 0.85, 0.7, 0.55, 0.4].map((opacity) => (
        <View key={opacity} style={[styles.bone, { opacity, backgroundColor: colors.note }]} />
      ))}
    </Column>
  );
}

interface AwaitingProps {
  resource: { error: unknown; refresh(): Promise<unknown> };
  title?: string;
  /** Shown under the failure, as something to do meanwhile. */
  children?: ReactNode;
}

/** In place of something that the device does not have yet: a skeleton while it may come, then why it did not. */
export function Awaiting({ resource, title, children }: AwaitingProps) {
  const isOnline = useOnline();
  const { t } = useLanguage();
  const { run, isBusy } = useAction(resource.refresh);
  const { error } = resource;
  if (isOnline && !error) return <Skeleton />;
  return (
    <>
      <Message
        icon={CloudOffIcon}
        title={title ?? t('trouble.notLoaded')}
        body={t(`problem.${isOnline ? problemOf(error) : 'offline'}`)}
      >
        <Button label={t('common.tryAgain')} busy={isBusy} onPress={run} />
      </Message>
      {children}
    </>
  );
}
