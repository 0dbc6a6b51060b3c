import type { Rsvp } from '@classroom/contract/calendar';
import type { Todo } from '@classroom/contract/todo';
import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { formatNumber, formatPlainDay, formatTimeOfDay, today } from '@/i18n/format';
import { api } from '@/sync/api';
import { optimistic } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/layout';
import { Row, RowButton } from '@/ui/Row';
import { space } from '@/ui/theme/metrics';
import { toast, toastError } from '@/ui/toast';
import { Translatable } from '../translation/Translatable';

function describe({ kind, day, time, children }: Todo, what?: string): string {
  const isDeadline = kind === 'sign' || kind === 'acknowledge' || kind === 'collect';
  const shown = day && (day === today() ? t`Today` : formatPlainDay(day));
  const when = day && isDeadline ? dueOn(day) : [shown, time && formatTimeOfDay(time)].filter(Boolean).join(', ');
  const who = [what, children.map(({ firstName }) => firstName).join(', ')].filter(Boolean).join(' · ');
  // On a narrow screen a long line would break in the middle of the date.
  return [who, when].filter(Boolean).join(what ? '\n' : ' · ');
}

function dueOn(plainDay: string): string {
  if (plainDay < today()) return t`Overdue`;
  const day = formatPlainDay(plainDay);
  return plainDay === today() ? t`Due today` : t`Due ${day}`;
}

/** Takes it off the list at once, and puts it back if the server refuses. */
function done({ id }: Todo, write: () => Promise<unknown>): Promise<unknown> {
  return optimistic({ 'GET /api/todo': ({ items }) => ({ items: items.filter((each) => each.id !== id) }) }, write);
}

function rsvp(todo: Todo, answer: Rsvp['answer']): Promise<unknown> {
  const write = () =>
    api('PUT /api/events/:eventId/rsvp', { params: { eventId: todo.id }, body: { answer, guests: 0 } });
  return done(todo, write).then(() => toast(t`Your answer was sent`), toastError);
}

function bring(todo: Todo): Promise<unknown> {
  const mark = (brought: boolean) => () =>
    api('PUT /api/claims/:claimId/brought', { params: { claimId: todo.id }, body: { brought } });
  const undo = () =>
    optimistic({ 'GET /api/todo': ({ items }) => ({ items: [...items, todo] }) }, mark(false)).catch(toastError);
  return done(todo, mark(true)).then(
    () => toast(t`Thank you!`, { action: { label: t`Undo`, onPress: undo } }),
    toastError,
  );
}

type Props = { todo: Todo; onAnswer: () => void };

export function TodoRow(props: Props) {
  const { title, source } = props.todo;
  if (!source) return <TitledRow {...props} title={title} />;
  return (
    <Translatable kind={source.kind} source={{ ...source, title }} free={source.urgent}>
      {(shown) => <TitledRow {...props} title={shown.title} translated={shown.translated} />}
    </Translatable>
  );
}

function TitledRow({ todo, onAnswer, title, translated }: Props & { title: string; translated?: boolean }) {
  const { kind, id, count } = todo;
  const detail = (what?: string) =>
    [translated && t`Machine translation`, describe(todo, what)].filter(Boolean).join('\n');
  const event = `/calendar/${id}`;
  switch (kind) {
    case 'sign':
      return (
        <Row
          icon="draw-pen"
          title={title}
          detail={detail()}
          actions={<RowButton label={t`Sign`} onPress={onAnswer} />}
        />
      );
    case 'acknowledge':
      return (
        <Row
          icon="clipboard-check-outline"
          title={title}
          detail={detail()}
          actions={<RowButton label={t({ message: 'Read', context: 'a button' })} onPress={onAnswer} />}
        />
      );
    case 'rsvp':
      return (
        <View>
          <Row icon="calendar-outline" title={title} detail={detail(t`Are you coming?`)} href={event} />
          <Inline wrap role="group" aria-label={title} style={styles.answers}>
            <Button label={t`Yes`} variant="tonal" compact onPress={() => rsvp(todo, 'yes')} style={styles.answer} />
            <Button
              label={t`Maybe`}
              variant="tonal"
              compact
              onPress={() => rsvp(todo, 'maybe')}
              style={styles.answer}
            />
            <Button label={t`No`} variant="tonal" compact onPress={() => rsvp(todo, 'no')} style={styles.answer} />
          </Inline>
        </View>
      );
    case 'book':
      return <Row icon="calendar-outline" title={title} detail={detail(t`Choose a time`)} href={event} />;
    case 'attend':
      return <Row icon="calendar-check-outline" title={title} detail={detail(t`You are expected`)} href={event} />;
    case 'bring':
      return (
        <Row
          icon="gift-outline"
          title={`${title} × ${formatNumber(count)}`}
          detail={detail(t`To bring`)}
          actions={<RowButton label={t`Done`} variant="tonal" onPress={() => bring(todo)} />}
        />
      );
    case 'collect':
      return (
        <Row
          icon="clipboard-check-outline"
          title={title}
          detail={detail(plural(count, { one: '# answer is missing', other: '# answers are missing' }))}
          href={`/stories/${id}/answers`}
        />
      );
  }
}

const styles = StyleSheet.create({
  answers: { maxWidth: 400, paddingStart: 52, paddingEnd: space.l, paddingBottom: space.m },
  answer: { flexGrow: 1, minWidth: 72 },
});
