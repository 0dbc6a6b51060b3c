import type { Todo } from '@classroom/contract/todo';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { onDemand } from '@/ui/onDemand';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { space } from '@/ui/theme/metrics';
import { TodoRow } from './TodoRow';
import { useTeacherRows } from './useTeacherRows';

const AnswerDialog = onDemand(async () => (await import('../announcements/parts')).AnswerDialog);

/** Any more would push the stories off a small screen. */
const SHOWN_AT_FIRST = 3;

/** A slip is signed for one child at a time. */
function oneEach(todo: Todo): Todo[] {
  return todo.kind === 'sign' ? todo.children.map((child) => ({ ...todo, children: [child] })) : [todo];
}

/** The top of Home: what someone owes or awaits across all of their classes, whatever the switcher shows. */
export const TodoList = memo(function TodoList() {
  const { t } = useLingui();
  const { role, classes } = useMe();
  const [all, setAll] = useState(false);
  const [answering, setAnswering] = useState<Todo>();
  const todos = useQuery(
    'GET /api/todo',
    {},
    { staleOn: ['stories', 'reach', 'calendar', 'volunteer_slot', 'claims'] },
  );
  const rows = [
    ...useTeacherRows(),
    ...(todos.data?.items ?? [])
      .flatMap(oneEach)
      .map((todo) => (
        <TodoRow
          key={[todo.kind, todo.id, todo.time, todo.children[0]?.id].join()}
          todo={todo}
          onAnswer={() => setAnswering(todo)}
        />
      )),
  ];
  const more = all || rows.length === SHOWN_AT_FIRST + 1 ? 0 : rows.length - SHOWN_AT_FIRST;
  const spaced = { marginBottom: space.m };

  return (
    <>
      {rows.length > 0 && (
        <View role="region" aria-label={t`To do`} style={[spaced, { marginTop: space.m }]}>
          <Section title={t`To do`}>
            {more > 0 ? rows.slice(0, SHOWN_AT_FIRST) : rows}
            {more > 0 && (
              <Button
                label={plural(more, { one: 'Show # more', other: 'Show # more' })}
                variant="text"
                compact
                onPress={() => setAll(true)}
              />
            )}
          </Section>
        </View>
      )}
      {role === 'parent' && classes.length > 0 && (
        <View style={spaced}>
          <Section>
            <Row icon="account-clock-outline" title={t`Absent, late or early pickup?`} href="/attendance" />
          </Section>
        </View>
      )}
      {answering && (
        <AnswerDialog
          storyId={answering.id}
          childId={answering.children[0]?.id}
          onClose={() => setAnswering(undefined)}
        />
      )}
    </>
  );
});
