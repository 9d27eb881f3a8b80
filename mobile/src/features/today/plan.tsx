import type { PlanItem } from '@daily-play/domain/api/shapes';
import { useLanguage } from '../../i18n/language';
import { Card, Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { ActivityCard } from '../activity/activity-card';
import { useDone } from '../activity/use-done';

export function Plan({ items }: { items: PlanItem[] }) {
  const { t } = useLanguage();
  const doneOf = useDone();
  const done = items.filter((item) => item.status === 'done').length;
  return (
    <>
      <Card note gap="s">
        <Row gap="xs" apart wrap>
          <Text kind="strong" role="status">
            {t('today.progress', { done, total: items.length })}
          </Text>
          <Text kind="small" color="muted">
            {t(done === items.length ? 'today.allDone' : 'today.plenty')}
          </Text>
        </Row>
        <Row gap="xs">
          {items.map((item, index) => (
            <Column key={item.position} fill>
              <ProgressBar percent={index < done ? 100 : 0} />
            </Column>
          ))}
        </Row>
      </Card>
      {items.map(({ position, activity, skill }) => (
        <ActivityCard
          key={position}
          activity={activity}
          done={doneOf(activity)}
          reason={skill ? t('today.forSkill', { skill: skill.label }) : undefined}
        />
      ))}
    </>
  );
}
