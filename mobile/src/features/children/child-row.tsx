import { ageOn } from '@daily-play/domain/age';
import type { Child } from '@daily-play/domain/api/shapes';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { Avatar } from '../../ui/avatar';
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
