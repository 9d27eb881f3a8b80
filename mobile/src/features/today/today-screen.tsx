import { FIRST_PLAN_MONTH } from '@daily-play/domain/age';
import { useChild, useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { capitalised } from '../../i18n/translator';
import { Awaiting, Note } from '../../ui/states';
import { RestoreChild } from '../children/restore-child';
import { AfterFirstPaint } from '../shell/after-first-paint';
import { TabScreen } from '../shell/tab-screen';
import { BabyGames } from './baby-games';
import { Plan } from './plan';
import { GamesMeanwhile, PlayTogether } from './suggestions';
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
      <Games />
      {tier === 'premium' && active.length > 1 && (
        <AfterFirstPaint>
          <PlayTogether />
        </AfterFirstPaint>
      )}
    </TabScreen>
  );
}

function Games() {
  const { t } = useLanguage();
  const child = useChild();
  const { day, resource } = useToday();
  if (child.archived) return <RestoreChild id={child.id} />;
  if (child.age.months < FIRST_PLAN_MONTH) return <BabyGames />;
  if (day?.plan) return <Plan items={day.plan.items} />;
  return (
    <Awaiting resource={resource} title={t('today.connect')}>
      <GamesMeanwhile />
    </Awaiting>
  );
}
