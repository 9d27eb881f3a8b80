import { router } from 'expo-router';
import { CHILD_LIMIT } from '@daily-play/domain/family';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { PlusIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list';

export function AddChildRow({ onLeave }: { onLeave?: () => void }) {
  const { t } = useLanguage();
  const { me, tier, active } = useFamily();
  if (!me.family.isOwner) return null;
  const isFull = active.length >= CHILD_LIMIT.premium;

  function add() {
    onLeave?.();
    router.push(active.length < CHILD_LIMIT[tier] ? '/child/new' : '/paywall');
  }
  return (
    <ListRow
      icon={PlusIcon}
      title={t('child.addTitle')}
      needsConnection
      {...(isFull ? { detail: t('problem.childLimit') } : { onPress: add })}
    />
  );
}
