import { router } from 'expo-router';
import { ageOn } from '@daily-play/domain/age';
import type { Child } from '@daily-play/domain/api/shapes';
import { CHILD_LIMIT } from '@daily-play/domain/family';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { Avatar } from '../../ui/avatar';
import { PlusIcon } from '../../ui/icons';
import { ChoiceRow, ListRow } from '../../ui/list';

export function ChildRow({
  child,
  checked,
  onPress,
}: {
  child: Child;
  checked?: boolean;
  onPress?: () => void;
}) {
  const { t } = useLanguage();
  const age = t('unit.months', { count: ageOn(child, useFamily().today).actual });
  const row = {
    title: child.name,
    detail: child.archived ? `${age} · ${t('child.archived')}` : age,
    leading: <Avatar child={child} />,
    onPress,
  };
  return checked === undefined ? <ListRow {...row} /> : <ChoiceRow {...row} checked={checked} />;
}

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
