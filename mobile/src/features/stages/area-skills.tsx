import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Skill } from '@daily-play/domain/api/shapes';
import type { Area } from '@daily-play/domain/areas';
import type { LocalDate } from '@daily-play/domain/dates';
import { progressPercent } from '@daily-play/domain/skills';
import { useAccount } from '../../data/contexts';
import { useChild } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { AreaTile } from '../../ui/area-tile';
import { Card, Column, layout, Row } from '../../ui/layout';
import { Ornament } from '../../ui/ornament';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';
import { Tick } from '../../ui/tick';
import { Touchable } from '../../ui/touchable';
import { kindOfSkill } from './kind-of-skill';

const styles = StyleSheet.create({ row: { marginRight: -space.l }, label: { justifyContent: 'center' } });

const SkillRow = memo(function SkillRow({ skill, tickedAt }: { skill: Skill; tickedAt?: LocalDate }) {
  const { t, formatDate } = useLanguage();
  const { queue } = useAccount();
  const childId = useChild().id;
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        accessibilityHint={t('stages.games')}
        onPress={() => router.push(`/skill/${skill.id}`)}
        style={[layout.fill, styles.label]}
      >
        <Text>{skill.label}</Text>
        <Text kind="small" color="muted">
          {tickedAt ? t('stages.noticedOn', { date: formatDate(tickedAt, 'full') }) : kindOfSkill(skill, t)}
        </Text>
      </Touchable>
      <Tick
        label={skill.label}
        checked={tickedAt !== undefined}
        onChange={(ticked) => queue.push({ kind: 'skill', childId, skillId: skill.id, ticked })}
      />
    </Row>
  );
});

export function AreaSkills({
  area,
  skills,
  ticks,
}: {
  area: Area;
  skills: Skill[];
  ticks: Map<number, LocalDate>;
}) {
  const { t } = useLanguage();
  const { ink } = useTheme().area(area);
  const counts = {
    area: t(`area.${area}`),
    done: skills.filter(({ id }) => ticks.has(id)).length,
    total: skills.length,
  };
  return (
    <Card>
      <Row>
        <Ornament>
          <AreaTile area={area} size={40} />
        </Ornament>
        <Column fill gap="xs">
          <Row apart>
            <Text kind="strong" heading={2} aria-label={t('stages.areaProgress', counts)}>
              {counts.area}
            </Text>
            <Text kind="small" color="muted" aria-hidden style={{ flexShrink: 0 }}>
              {counts.done}/{counts.total}
            </Text>
          </Row>
          <ProgressBar percent={progressPercent(counts.done, counts.total)} color={ink} />
        </Column>
      </Row>
      {skills.map((skill) => (
        <SkillRow key={skill.id} skill={skill} tickedAt={ticks.get(skill.id)} />
      ))}
    </Card>
  );
}
