import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isUnlocked } from '@daily-play/domain/activities';
import type { Activity } from '@daily-play/domain/api/shapes';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { AreaTile } from '../../ui/area-tile';
import { LockIcon } from '../../ui/icons';
import { Card, Column, layout, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Tick } from '../../ui/tick';
import { Touchable } from '../../ui/touchable';
import { factsOf } from './facts';
import type { Done } from './use-done';

/** From this text size on, a title needs the room that the tile would take. */
const LARGE_TEXT = 1.5;
const ROOMY_WIDTH = 360;

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  link: { gap: space.s, padding: 14 },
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
  const { fontScale, width } = useWindowDimensions();
  const open = () =>
    router.push({
      pathname: '/activity/[id]',
      params: { id: game.id, ...(together && { together: together.join() }) },
    });
  return (
    <Card testID="game-card" style={[layout.row, styles.card]}>
      <Touchable onPress={open} style={[layout.fill, styles.link, done && styles.besideTick]}>
        <Row>
          {fontScale < LARGE_TEXT && (
            <AreaTile area={game.area} size={done && width >= ROOMY_WIDTH ? 54 : 42} />
          )}
          <Column fill>
            <Text kind="strong">{game.title}</Text>
            <Text kind="small" color="muted">
              {detail}
            </Text>
          </Column>
          {badge}
        </Row>
        {!!reason && (
          <Text kind="small" color="accent">
            {reason}
          </Text>
        )}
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
  // A plan's games all fit the child, so their ages would be noise.
  const detail = factsOf(activity, t, { ages: !done?.item });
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
