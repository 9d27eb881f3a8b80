import { StyleSheet } from 'react-native';
import type { Activity } from '@daily-play/domain/api/shapes';
import { useLanguage } from '../../i18n/language';
import { AREA_ICONS } from '../../ui/area-tile';
import { Column, layout, Row } from '../../ui/layout';
import { Ornament } from '../../ui/ornament';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { factsOf } from './facts';

const styles = StyleSheet.create({
  hero: {
    marginHorizontal: -space.page,
    padding: space.page,
    paddingTop: space.xs,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
});

export function Hero({ activity, why }: { activity: Activity; why?: string }) {
  const { t } = useLanguage();
  const { area } = activity;
  const { ground, ink } = useTheme().area(area);
  const Glyph = AREA_ICONS[area];
  return (
    <Column gap="xs" style={[styles.hero, { backgroundColor: ground }]}>
      <Row gap="s">
        <Ornament>
          <Glyph size={18} color={ink} />
        </Ornament>
        <Text kind="label" style={[layout.fill, { color: ink }]}>
          {factsOf(activity, t)}
        </Text>
      </Row>
      <Text kind="title" heading={1}>
        {activity.title}
      </Text>
      {why !== undefined && <Text>{why}</Text>}
    </Column>
  );
}
