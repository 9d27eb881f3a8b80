import type { Calendar } from '@daily-play/domain/api/shapes';
import { PLAN_SIZE } from '@daily-play/domain/plan';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { capitalised } from '../../i18n/translator';
import { CalendarDaysIcon, CheckIcon } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Note } from '../../ui/note';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { ActivityLink } from '../activity/activity-link';

export function DayList({ day: { date, done, entries } }: { day: Calendar['days'][number] }) {
  const { t, formatDate } = useLanguage();
  const { colors } = useTheme();
  const { today } = useFamily();
  const playedFirst = [...entries].sort((a, b) => Number(b.status === 'done') - Number(a.status === 'done'));
  return (
    <>
      <Row gap="xs" apart wrap>
        <Text kind="strong" heading={2}>
          {capitalised(formatDate(date, 'weekdayAndDay'))}
        </Text>
        {entries.some(({ itemId }) => itemId) && (
          <Text kind="small" color="muted">
            {t('today.progress', { done, total: PLAN_SIZE })}
          </Text>
        )}
      </Row>
      {entries.length === 0 && (
        <Note icon={CalendarDaysIcon} text={t(date > today ? 'calendar.futureDay' : 'calendar.emptyDay')} />
      )}
      {playedFirst.map(({ itemId, activityId, area, title, status, rating }) => (
        <ActivityLink
          key={itemId ?? activityId}
          activity={{ id: activityId, area, title }}
          detail={
            t(`calendar.status.${itemId ? status : 'play'}`) +
            (rating ? ` · ${t('activity.stars', { count: rating })}` : '')
          }
          badge={status === 'done' && <CheckIcon size={22} strokeWidth={3} color={colors.accent} />}
        />
      ))}
    </>
  );
}
