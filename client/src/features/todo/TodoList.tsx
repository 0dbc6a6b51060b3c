import type { Todo } from '@classroom/contract/todo';
import { useLingui } from '@lingui/react/macro';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { onDemand } from '@/ui/onDemand';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { space, useIsWide } from '@/ui/theme/metrics';
import { ShowMore } from './ShowMore';
import { TodoRow } from './TodoRow';
import { useTeacherRows } from './useTeacherRows';

const AnswerDialog = onDemand(async () => (await import('../announcements/parts')).AnswerDialog);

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
  const query = useQuery(
    'GET /api/todo',
    {},
    { staleOn: ['stories', 'reach', 'calendar', 'volunteer_slot', 'claims'] },
  );
  const todos = (query.data?.items ?? []).flatMap(oneEach);
  const rows = [
    ...useTeacherRows(),
    ...todos.map((todo) => (
      <TodoRow
        key={[todo.kind, todo.id, todo.time, todo.children[0]?.id].join()}
        todo={todo}
        onAnswer={() => setAnswering(todo)}
      />
    )),
  ];
  // A parent's rows are tall, and any more would push the stories off a phone's screen.
  const atFirst = !useIsWide() && role === 'parent' ? 2 : 3;
  const more = all || rows.length === atFirst + 1 ? 0 : rows.length - atFirst;
  const spaced = { marginBottom: space.m };

  return (
    <>
      {rows.length > 0 && (
        <View role="region" aria-label={t`To do`} style={[spaced, { marginTop: space.m }]}>
          <Section title={t`To do`}>
            {more > 0 ? rows.slice(0, atFirst) : rows}
            {more > 0 && <ShowMore more={more} hidden={todos.slice(-more)} onPress={() => setAll(true)} />}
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
