import type { Todo } from '@classroom/contract/todo';
import { plural } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { Tag } from '@/ui/Badge';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { space, touchTarget } from '@/ui/theme/metrics';

/** Opens the rest of the list, and says how much of it the school is waiting for. */
export function ShowMore({ more, hidden, onPress }: { more: number; hidden: Todo[]; onPress: () => void }) {
  const countOf = (...kinds: Todo['kind'][]) => hidden.filter(({ kind }) => kinds.includes(kind)).length;
  const [slips, answers] = [countOf('sign'), countOf('acknowledge', 'rsvp', 'book')];
  const label = plural(more, { one: 'Show # more', other: 'Show # more' });
  const owed = [
    slips > 0 && plural(slips, { one: '# to sign', other: '# to sign' }),
    answers > 0 && plural(answers, { one: '# to answer', other: '# to answer' }),
  ].filter((words) => words !== false);
  return (
    <Touchable aria-label={[label, ...owed].join(', ')} onPress={onPress} style={styles.button}>
      <Text variant="label" color="primary">
        {label}
      </Text>
      {owed.map((words) => (
        <Tag key={words} label={words} tone="waiting" />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.s,
  },
});
