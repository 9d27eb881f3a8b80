import type { ComponentProps } from 'react';
import { useOnline } from '../data/contexts';
import { useAction } from '../data/use-action';
import { useLanguage } from '../i18n/language';
import { Button } from './button';
import { Column } from './layout';
import { Text } from './text';

/** A button for something that the server must answer. Offline it says so before the parent tries. */
export function OnlineButton({ onPress, disabled, busy, ...props }: ComponentProps<typeof Button>) {
  const isOnline = useOnline();
  const { t } = useLanguage();
  const { run, isBusy } = useAction(async () => onPress());
  return (
    <Column gap="xs">
      <Button {...props} onPress={run} busy={busy ?? isBusy} disabled={disabled || !isOnline} />
      {!isOnline && (
        <Text kind="small" color="muted" centred>
          {t('common.needsConnection')}
        </Text>
      )}
    </Column>
  );
}
