import { StyleSheet, View } from 'react-native';
import type { Calendar } from '@daily-play/domain/api/shapes';
import { addDays, monthOf, weeksOfMonth, type LocalDate } from '@daily-play/domain/dates';
import { PLAN_SIZE } from '@daily-play/domain/plan';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useFirstWeekday } from './first-weekday';

const A_SUNDAY = '2023-01-01';

const styles = StyleSheet.create({
  ring: { height: 48, padding: 1.5, borderWidth: 2, borderRadius: 16 },
  day: { flex: 1, borderRadius: 12 },
  score: { fontSize: 10, lineHeight: 11 },
  dot: { position: 'absolute', top: 3, right: 3, width: 5, height: 5, borderRadius: 3 },
});

interface Props {
  days: Calendar['days'];
  selected: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function MonthGrid({ days, selected, onSelect }: Props) {
  const { formatDate } = useLanguage();
  const firstWeekday = useFirstWeekday();
  return (
    <View>
      <View aria-hidden style={layout.row}>
        {[0, 1, 2, 3, 4, 5, 6].map((column) => (
          <Text key={column} kind="small" color="muted" centred style={layout.fill}>
            {formatDate(addDays(A_SUNDAY, firstWeekday + column), 'weekday')}
          </Text>
        ))}
      </View>
      {weeksOfMonth(monthOf(selected), firstWeekday).map((week, row) => (
        <View key={row} style={layout.row}>
          {week.map((date, column) => {
            const day = days.find((one) => one.date === date);
            return (
              <View key={column} style={layout.fill}>
                {day && <DayCell day={day} isSelected={date === selected} onSelect={onSelect} />}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

function DayCell({
  day: { date, done, plays },
  isSelected,
  onSelect,
}: { day: Calendar['days'][number]; isSelected: boolean } & Pick<Props, 'onSelect'>) {
  const { t, formatDate } = useLanguage();
  const { colors, shades } = useTheme();
  const { today } = useFamily();
  const plainInk = date > today ? 'muted' : 'ink';
  const ink = done >= 4 ? 'onAccent' : plainInk;
  const restingRing = date === today ? colors.track : 'transparent';
  const label = [
    formatDate(date, 'weekdayAndDay'),
    done > 0 && t('today.progress', { done, total: PLAN_SIZE }),
    plays > 0 && t('calendar.plays', { count: plays }),
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      style={[styles.ring, { borderColor: isSelected ? colors.ink : restingRing }]}
    >
      <View style={[layout.centre, styles.day, { backgroundColor: shades[done] }]}>
        <Text kind={date > today ? 'small' : 'label'} color={ink} maxFontSizeMultiplier={1.3}>
          {Number(date.slice(8))}
        </Text>
        {done > 0 && (
          <Text kind="small" color={ink} maxFontSizeMultiplier={1} style={styles.score}>
            {done}/{PLAN_SIZE}
          </Text>
        )}
        {plays > 0 && <View style={[styles.dot, { backgroundColor: colors[ink] }]} />}
      </View>
    </Touchable>
  );
}
