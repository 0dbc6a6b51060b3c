import { addDays, daysFrom, weekdayOf } from '@classroom/contract/days';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { getCalendars } from 'expo-localization';
import { View } from 'react-native';
import { formatHeading, formatNumber, formatPlainDay, formatWeekday, today } from '@/i18n/format';
import { IconButton } from './Button';
import { Inline } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, space, touchTarget } from './theme/metrics';
import { makeStyles } from './theme/theme';

export const firstOfMonth = (day: string): string => `${day.slice(0, 8)}01`;
export const lastOfMonth = (day: string): string => addDays(firstOfMonth(addDays(firstOfMonth(day), 31)), -1);

type Props = {
  /** Any day of the month to show. */
  month: string;
  onMonth: (firstDay: string) => void;
  chosen?: string;
  onChoose: (day: string) => void;
  countOn?: (day: string) => number;
};

export function MonthGrid({ month, onMonth, chosen, onChoose, countOn }: Props) {
  const { t } = useLingui();
  const styles = useStyles();
  const [first, last] = [firstOfMonth(month), lastOfMonth(month)];
  const weekStart = (getCalendars()[0].firstWeekday ?? 1) - 1;
  const cells = daysFrom(addDays(first, -((weekdayOf(first) - weekStart + 7) % 7)), last);

  function dayCell(day: string) {
    const count = countOn?.(day) ?? 0;
    const name = formatPlainDay(day, { dateStyle: 'full' });
    return (
      <Touchable
        role="radio"
        aria-checked={day === chosen}
        aria-label={count > 0 ? `${name}, ${plural(count, { one: '# event', other: '# events' })}` : name}
        onPress={() => onChoose(day)}
        style={[styles.day, day === today() && styles.today, day === chosen && styles.chosen]}
      >
        <Text variant={count > 0 ? 'strong' : 'body'} color={day === chosen ? 'onPrimary' : 'onSurface'}>
          {formatNumber(Number(day.slice(8)))}
        </Text>
        {count > 0 && <View style={[styles.dot, day === chosen && styles.chosenDot]} />}
      </Touchable>
    );
  }

  return (
    <View style={styles.month}>
      <Inline>
        <IconButton
          icon="chevron-left"
          label={t`Previous month`}
          onPress={() => onMonth(firstOfMonth(addDays(first, -1)))}
        />
        <Text variant="heading" level={2} centered aria-live="polite" style={{ flex: 1 }}>
          {formatHeading(first, 'month')}
        </Text>
        <IconButton icon="chevron-right" label={t`Next month`} onPress={() => onMonth(addDays(last, 1))} />
      </Inline>
      <View aria-hidden style={styles.weeks}>
        {cells.slice(0, 7).map((day) => (
          <Text key={day} variant="caption" centered numberOfLines={1} style={styles.cell}>
            {formatWeekday(weekdayOf(day))}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={t`Day`} style={styles.weeks}>
        {cells.map((day) => (
          <View key={day} style={styles.cell}>
            {day >= first && dayCell(day)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  month: { gap: space.xs, padding: space.xs },
  weeks: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  day: { minHeight: touchTarget + 2, alignItems: 'center', justifyContent: 'center', borderRadius: radius },
  today: { borderWidth: 1.5, borderColor: colors.primary },
  chosen: { backgroundColor: colors.primary },
  dot: { position: 'absolute', bottom: 4, width: 6, height: 6, borderRadius: 3, backgroundColor: colors.primary },
  chosenDot: { backgroundColor: colors.onPrimary },
}));
