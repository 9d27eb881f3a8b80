import { router } from 'expo-router';
import { CHILD_LIMIT } from '@daily-play/domain/family';
import { useAccount } from '../../data/contexts';
import { useFamily } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';
import { useLanguage } from '../../i18n/language';
import { LockIcon } from '../../ui/icons';
import { Message } from '../../ui/message';
import { OnlineButton } from '../../ui/online-button';

export function RestoreChild({ id }: { id: string }) {
  const { t } = useLanguage();
  const { api } = useAccount();
  const { me, tier, active } = useFamily();
  const { refresh } = useResource(resources.children);

  async function restore() {
    if (tier === 'free' && active.length >= CHILD_LIMIT.free) return router.push('/paywall');
    await api.call('POST /children/:id/restore', { params: { id } });
    await refresh();
  }
  return (
    <Message icon={LockIcon} title={t('today.archivedTitle')} body={t('today.archivedBody')}>
      {me.family.isOwner && <OnlineButton label={t('child.restore')} onPress={restore} />}
    </Message>
  );
}
