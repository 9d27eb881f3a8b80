import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Skill } from '@daily-play/domain/api/shapes';
import { progressPercent, ticksOverMonths } from '@daily-play/domain/skills';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { capitalised } from '../../i18n/translator';
import { TextButton } from '../../ui/button';
import { SproutIcon } from '../../ui/icons';
import { Card, Column, layout, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, TOUCH, useTheme } from '../../ui/theme';
import { Chart, type ChartProps } from './chart';
import { useTicks } from './use-ticks';

const CHART_HEIGHT = 96;

// The empty card is as tall as the chart's, so the list does not move under the thumb at the first tick.
const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  chart: { minHeight: CHART_HEIGHT },
  empty: { minHeight: CHART_HEIGHT + space.page + TOUCH },
});

function Numbers({ series }: Pick<ChartProps, 'series'>) {
  const { formatDate } = useLanguage();
  return (
    <Column role="list" gap="xs">
      {series.slice(1).map(({ month, total }) => (
        <Row key={month} role="listitem" accessible apart>
          <Text kind="small">{capitalised(formatDate(`${month}-01`, 'month'))}</Text>
          <Text kind="label">{total}</Text>
        </Row>
      ))}
    </Column>
  );
}

export function ProgressCard({ skills }: { skills: Skill[] }) {
  const { t, formatDate } = useLanguage();
  const { colors } = useTheme();
  const { today } = useFamily();
  const ticks = useTicks();
  const series = useMemo(() => ticksOverMonths([...ticks.values()], today), [ticks, today]);
  const [showsNumbers, setShowsNumbers] = useState(false);
  const percent = progressPercent(skills.filter(({ id }) => ticks.has(id)).length, skills.length);

  const monthAt = (index: number) => (
    <Text kind="small" color="muted">
      {formatDate(`${series.at(index)?.month}-01`, 'shortMonth')}
    </Text>
  );

  return (
    <Card style={styles.card}>
      <Row gap="xs" apart wrap>
        <Text kind="strong">{t('stages.noticed', { count: ticks.size })}</Text>
        <Text kind="small" color="muted">
          {t('stages.percent', { percent })}
        </Text>
      </Row>
      {ticks.size === 0 ? (
        <Column gap="s" style={[layout.centre, styles.empty]}>
          <SproutIcon size={36} color={colors.accent} />
          <Text kind="small" color="muted" centred>
            {t('stages.chartEmpty')}
          </Text>
        </Column>
      ) : (
        <Column>
          <View role="figure" aria-label={t('stages.chart')} style={styles.chart}>
            {showsNumbers ? (
              <Numbers series={series} />
            ) : (
              <Chart height={CHART_HEIGHT} series={series} color={colors.accent} />
            )}
          </View>
          <Row apart>
            {monthAt(0)}
            {monthAt(-1)}
          </Row>
          <TextButton
            label={t(showsNumbers ? 'stages.showChart' : 'stages.showNumbers')}
            onPress={() => setShowsNumbers(!showsNumbers)}
          />
        </Column>
      )}
    </Card>
  );
}
