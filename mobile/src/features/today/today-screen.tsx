import { FIRST_PLAN_MONTH } from '@daily-play/domain/age';
import { useChild, useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { capitalised } from '../../i18n/translator';
import { Awaiting } from '../../ui/awaiting';
import { Note } from '../../ui/note';
import { RestoreChild } from '../children/restore-child';
import { AfterFirstPaint } from '../shell/after-first-paint';
import { TabScreen } from '../shell/tab-screen';
import { BabyList } from './baby-list';
import { Meanwhile } from './meanwhile';
import { Plan } from './plan';
import { PlayTogether } from './play-together';
import { useToday } from './use-today';

export function TodayScreen() {
  const { t, formatDate } = useLanguage();
  const { today, tier, active } = useFamily();
  const { age, name } = useChild();
  return (
    <TabScreen title={t('tabs.today')} above={capitalised(formatDate(today, 'weekdayAndDay'))}>
      {age.corrected !== null && (
        <Note text={t('today.corrected', { age: t('unit.months', { count: age.corrected }) })} />
      )}
      {age.outgrown && <Note text={t('today.outgrown', { name })} />}
      <TodaysActivities />
      {tier === 'premium' && active.length > 1 && (
        <AfterFirstPaint>
          <PlayTogether />
        </AfterFirstPaint>
      )}
    </TabScreen>
  );
}

function TodaysActivities() {
  const { t } = useLanguage();
  const child = useChild();
  const { day, resource } = useToday();
  if (child.archived) return <RestoreChild id={child.id} />;
  if (child.age.months < FIRST_PLAN_MONTH) return <BabyList />;
  if (day?.plan) return <Plan items={day.plan.items} />;
  return (
    <Awaiting resource={resource} title={t('today.connect')}>
      <Meanwhile />
    </Awaiting>
  );
}
