import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { formatPlainDay } from '@/i18n/format';
import { useMe } from '@/sync/session';
import { Tag, type Tone } from '@/ui/Badge';
import { Board } from '@/ui/Board';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { radius, space } from '@/ui/theme/metrics';
import { nameClasses } from '../joining/nameClasses';
import { Translatable } from '../translation/Translatable';
import type { Occasion } from './occasions';
import { describeHours, describeWhen } from './words';

function statusOf(
  { booked, event: { cancelled, slots, rsvp, counts, can } }: Occasion,
  isParent: boolean,
): { label: string; tone: Tone } | undefined {
  const open = slots.reduce((sum, slot) => sum + slot.capacity - slot.taken, 0);
  if (cancelled) return { label: t`Cancelled`, tone: 'error' };
  if (booked || (isParent && slots.some(({ time, signups }) => !time && signups.length > 0)))
    return { label: t`You're signed up`, tone: 'good' };
  if (slots.length > 0)
    return open > 0
      ? { label: plural(open, { one: '# place open', other: '# places open' }), tone: 'waiting' }
      : { label: t`Full`, tone: 'neutral' };
  if (!isParent)
    return counts.yes > 0
      ? { label: plural(counts.yes, { one: '# going', other: '# going' }), tone: 'good' }
      : undefined;
  if (!rsvp) return can.answer ? { label: t`Can you come?`, tone: 'waiting' } : undefined;
  return {
    label: { yes: t`Going`, maybe: t`Maybe`, no: t`Not going` }[rsvp.answer],
    tone: rsvp.answer === 'yes' ? 'good' : 'neutral',
  };
}

export function EventRow({ occasion }: { occasion: Occasion }) {
  const { event, startDay: day, endDay, hours, children } = occasion;
  const { id, classes, cancelled } = event;
  const when =
    day === endDay
      ? `${formatPlainDay(day, { weekday: 'long' })} · ${hours ? describeHours(hours) : t`All day`}`
      : describeWhen(event, '\n');
  const status = statusOf(occasion, useMe().role === 'parent');
  return (
    <Touchable href={`/calendar/${id}`} style={styles.row}>
      <Board style={styles.date}>
        <Text variant="caption" color="yellow">
          {formatPlainDay(day, { month: 'short' })}
        </Text>
        <Text variant="title">{formatPlainDay(day, { day: 'numeric' })}</Text>
      </Board>
      <View style={styles.words}>
        <Translatable kind="event" source={{ ...event, text: event.notes }}>
          {({ title, translated }) => (
            <>
              <Text variant="strong" style={cancelled && styles.struck}>
                {title}
              </Text>
              {translated && <Text variant="caption">{t`Machine translation`}</Text>}
            </>
          )}
        </Translatable>
        <Text variant="detail">{when}</Text>
        <Text variant="caption">
          {[...children.map(({ firstName }) => firstName), nameClasses(classes)].join(' · ')}
        </Text>
        {status && (
          <View style={styles.status}>
            <Tag {...status} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  date: { minWidth: 52, alignItems: 'center', padding: space.xs, borderRadius: radius },
  words: { flex: 1 },
  status: { flexDirection: 'row', marginTop: space.xs },
  struck: { textDecorationLine: 'line-through' },
});
