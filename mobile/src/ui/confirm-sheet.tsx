import type { ReactNode } from 'react';
import { useLanguage } from '../i18n/language';
import { Button } from './button';
import { OnlineButton } from './online-button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  body?: string;
  action: string;
  worksOffline?: boolean;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({ title, body, action, worksOffline, onConfirm, onClose, children }: Props) {
  const { t } = useLanguage();
  const Confirm = worksOffline ? Button : OnlineButton;
  return (
    <Sheet title={title} onClose={onClose}>
      {body !== undefined && <Text>{body}</Text>}
      {children}
      <Confirm kind="danger" label={action} onPress={onConfirm} />
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
