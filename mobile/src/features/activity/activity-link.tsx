import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Activity } from '@daily-play/domain/api/shapes';
import { useLanguage } from '../../i18n/language';
import { AreaTile } from '../../ui/area-tile';
import { Card, Column, layout, Row } from '../../ui/layout';
import { Ornament } from '../../ui/ornament';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { Tick } from '../../ui/tick';
import { Touchable } from '../../ui/touchable';
import type { Done } from './use-done';

const ROOMY_WIDTH = 360;

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  link: { gap: space.s, padding: 14 },
  besideTick: { paddingRight: 0 },
});

export interface LinkProps {
  activity: Pick<Activity, 'id' | 'area' | 'title'>;
  detail: string;
  /** Why this game is offered. */
  reason?: string;
  /** The children that it is for, when played together. */
  together?: string[];
  badge?: ReactNode;
  done?: Done;
}

export function ActivityLink({ activity, detail, reason, together, badge, done }: LinkProps) {
  const { t } = useLanguage();
  const { width } = useWindowDimensions();
  const open = () =>
    router.push({
      pathname: '/activity/[id]',
      params: { id: activity.id, ...(together && { together: together.join() }) },
    });
  return (
    <Card testID="activity-card" style={[layout.row, styles.card]}>
      <Touchable onPress={open} style={[layout.fill, styles.link, done && styles.besideTick]}>
        <Row>
          <Ornament>
            <AreaTile area={activity.area} size={done && width >= ROOMY_WIDTH ? 54 : 42} />
          </Ornament>
          <Column fill>
            <Text kind="strong">{activity.title}</Text>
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
        <Tick label={t('today.tick', { title: activity.title })} checked={done.isDone} onChange={done.mark} />
      )}
    </Card>
  );
}
