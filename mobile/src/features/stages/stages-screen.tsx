import { useState } from 'react';
import type { Skill } from '@daily-play/domain/api/shapes';
import { AREAS } from '@daily-play/domain/areas';
import { bandOf, BANDS, type Band } from '@daily-play/domain/bands';
import { skillsOfBand } from '@daily-play/domain/skills';
import { useDevice } from '../../data/contexts';
import { useChild, useFamily } from '../../data/family';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import { Awaiting } from '../../ui/awaiting';
import { Button } from '../../ui/button';
import { FileTextIcon } from '../../ui/icons';
import { Card } from '../../ui/layout';
import { Note } from '../../ui/note';
import { Pager } from '../../ui/pager';
import { MilestoneSources } from '../about/milestone-sources';
import { useLibrary } from '../library/use-library';
import { TabScreen } from '../shell/tab-screen';
import { AreaSkills } from './area-skills';
import { doctorSummary } from './doctor-summary';
import { ProgressCard } from './progress-card';
import { Recommended } from './recommended';
import { useTicks } from './use-ticks';

export function StagesScreen() {
  const { t } = useLanguage();
  const { id } = useChild();
  const { library, resource } = useLibrary();
  return (
    <TabScreen title={t('tabs.stages')}>
      {library ? <Stage key={id} allSkills={library.skills} /> : <Awaiting resource={resource} />}
      <MilestoneSources kind="small" />
    </TabScreen>
  );
}

function Stage({ allSkills }: { allSkills: Skill[] }) {
  const language = useLanguage();
  const { t } = language;
  const { sharing } = useDevice();
  const { today } = useFamily();
  const child = useChild();
  const ticks = useTicks();
  const [paged, setPaged] = useState<Band>();
  const ownBand = bandOf(child.age.months);
  const band = paged ?? ownBand;
  const skills = skillsOfBand(allSkills, band.start);
  const summary = useAction(() =>
    sharing.page(
      `daily-play-${today}.pdf`,
      doctorSummary({ child, today, skills: allSkills, ticks }, language),
    ),
  );

  return (
    <>
      <Card style={{ padding: 0 }}>
        <Pager
          title={t('unit.monthRange', { from: band.start, count: band.end })}
          previous={{
            label: t('stages.earlier'),
            disabled: band === BANDS[0],
            onPress: () => setPaged(bandOf(band.start - 1)),
          }}
          next={{
            label: t('stages.later'),
            disabled: band === BANDS.at(-1),
            onPress: () => setPaged(bandOf(band.end + 1)),
          }}
        />
      </Card>
      <ProgressCard skills={skills} />
      {band === ownBand && <Recommended skills={skills} />}
      {AREAS.map((area) => (
        <AreaSkills
          key={area}
          area={area}
          skills={skills.filter((skill) => skill.area === area)}
          ticks={ticks}
        />
      ))}
      <Note text={t('stages.doctorNote')} />
      <Button
        kind="secondary"
        icon={FileTextIcon}
        label={t('doctor.button')}
        busy={summary.isBusy}
        onPress={summary.run}
      />
    </>
  );
}
