import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isUnlocked } from '@daily-play/domain/activities';
import type { Activity } from '@daily-play/domain/api/shapes';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { AreaTile } from '../../ui/area-tile';
import { LockIcon } from '../../ui/icons';
import { Card, Column, layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Tick } from '../../ui/tick';
import { Touchable } from '../../ui/touchable';
import type { Done } from './use-done';

const styles = StyleSheet.create({
  card: { padding: 0 },
  link: { gap: space.m, padding: 14 },
  besideTick: { paddingRight: 0 },
});

interface LinkProps {
  game: Pick<Activity, 'id' | 'area' | 'title'>;
  detail: string;
  /** Why this game is offered. */
  reason?: string;
  /** The children that it is for, when played together. */
  together?: string[];
  badge?: ReactNode;
  done?: Done;
}

export function GameLink({ game, detail, reason, together, badge, done }: LinkProps) {
  const { t } = useLanguage();
  const open = () =>
    router.push({
      pathname: '/activity/[id]',
      params: { id: game.id, ...(together && { together: together.join() }) },
    });
  return (
    <Card testID="game-card" style={[layout.row, styles.card, { gap: 0 }]}>
      <Touchable onPress={open} style={[layout.row, layout.fill, styles.link, done && styles.besideTick]}>
        <AreaTile area={game.area} size={done ? 54 : 44} />
        <Column fill>
          <Text kind="strong">{game.title}</Text>
          <Text kind="small" color="muted">
            {detail}
          </Text>
          {!!reason && (
            <Text kind="small" color="accent">
              {reason}
            </Text>
          )}
        </Column>
        {badge}
      </Touchable>
      {done && (
        <Tick label={t('today.tick', { title: game.title })} checked={done.isDone} onChange={done.mark} />
      )}
    </Card>
  );
}

interface Props extends Pick<LinkProps, 'reason' | 'together' | 'done'> {
  activity: Activity;
}

export const GameCard = memo(function GameCard({ activity, done, ...props }: Props) {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const isLocked = !isUnlocked(activity, useFamily().tier);
  const { area, minAgeMonths, maxAgeMonths, minutes } = activity;
  // A plan's games all fit the child, so their ages would be noise.
  const ages = done?.item ? [] : [t('unit.monthRange', { from: minAgeMonths, count: maxAgeMonths })];
  const detail = [t(`area.${area}`), ...ages, t('unit.minutes', { minutes })].join(' · ');
  const lock = isLocked && (
    <View accessible role="img" aria-label={t('common.locked')}>
      <LockIcon size={20} color={colors.muted} />
    </View>
  );
  return (
    <GameLink
      game={activity}
      detail={detail}
      badge={lock}
      done={isLocked && !done?.isDone ? undefined : done}
      {...props}
    />
  );
});
