import { memo } from 'react';
import { View } from 'react-native';
import { isUnlocked } from '@daily-play/domain/activities';
import type { Activity } from '@daily-play/domain/api/shapes';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { LockIcon } from '../../ui/icons';
import { useTheme } from '../../ui/theme';
import { ActivityLink, type LinkProps } from './activity-link';
import { factsOf } from './facts';

interface Props extends Pick<LinkProps, 'reason' | 'together' | 'done'> {
  activity: Activity;
}

export const ActivityCard = memo(function ActivityCard({ activity, done, ...props }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const isLocked = !isUnlocked(activity, useFamily().tier);
  // A plan's games all fit the child, so their ages would be noise.
  const detail = factsOf(activity, t, { ages: !done?.item });
  const lock = isLocked && (
    <View accessible role="img" aria-label={t('common.locked')}>
      <LockIcon size={20} color={colors.muted} />
    </View>
  );
  return (
    <ActivityLink
      activity={activity}
      detail={detail}
      badge={lock}
      done={isLocked && !done?.isDone ? undefined : done}
      {...props}
    />
  );
});
