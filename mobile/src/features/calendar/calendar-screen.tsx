import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { monthOf, shiftMonth, type LocalDate } from '@daily-play/domain/dates';
import { useChild, useFamily } from '../../data/family';
import * as resources from '../../data/resources';
import { useFreshResource } from '../../data/use-resource';
import { useLanguage } from '../../i18n/language';
import { capitalised } from '../../i18n/translator';
import { Awaiting } from '../../ui/awaiting';
import { Card } from '../../ui/layout';
import { Pager } from '../../ui/pager';
import { Text } from '../../ui/text';
import { space, TOUCH } from '../../ui/theme';
import { TabScreen } from '../shell/tab-screen';
import { DayList } from './day-list';
import { MonthGrid } from './month-grid';

/** On a narrower phone seven days need the page's margins too, if each is to suit a thumb. */
const ROOMY_WIDTH = 7 * TOUCH + 2 * (space.page + space.xs + 1);

const styles = StyleSheet.create({
  month: { padding: space.xs, paddingBottom: space.l },
  edgeToEdge: { marginHorizontal: -space.page, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
});

export function CalendarScreen() {
  const { t } = useLanguage();
  return (
    <TabScreen title={t('tabs.calendar')}>
      <Calendar key={useChild().id + useFamily().today} />
    </TabScreen>
  );
}

function Calendar() {
  const { t, formatDate } = useLanguage();
  const { today } = useFamily();
  const child = useChild();

  const { width } = useWindowDimensions();
  const [selected, select] = useState<LocalDate>(today);
  const month = monthOf(selected);
  const resource = useFreshResource(resources.calendar(child.id, month));
  const { data, isKnown } = resource;
  const days = data?.days ?? [];
  const day = days.find(({ date }) => date === selected);
  const count = days.filter(({ done, plays }) => done + plays > 0).length;

  function page(by: number) {
    const next = shiftMonth(month, by);
    select(next === monthOf(today) ? today : `${next}-01`);
  }

  return (
    <>
      <Card gap="s" style={[styles.month, width < ROOMY_WIDTH && styles.edgeToEdge]}>
        <Pager
          title={capitalised(formatDate(selected, 'month'))}
          previous={{
            label: t('calendar.previous'),
            disabled: month <= monthOf(child.birthDate),
            onPress: () => page(-1),
          }}
          next={{ label: t('calendar.next'), disabled: month > monthOf(today), onPress: () => page(1) }}
        />
        <MonthGrid days={days} selected={selected} onSelect={select} />
        {isKnown && (
          <Text kind="small" color="muted" centred>
            {count > 0 ? t('calendar.playedDays', { count }) : t('calendar.fresh')}
          </Text>
        )}
      </Card>
      {day && (isKnown || day.entries.length > 0) && <DayList day={day} />}
      {!isKnown && <Awaiting resource={resource} title={t('calendar.notSaved')} />}
    </>
  );
}
