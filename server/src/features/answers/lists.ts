import type { AnswerStatus, ChildAnswers, Wording } from '@classroom/contract/answers';
import type { Reply } from '@classroom/contract/api';
import { pageSizes } from '@classroom/contract/limits';
import type { I18n } from '@lingui/core';
import { sql } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';
import { toCsv } from '../../platform/csv';
import type { Db } from '../../platform/database/database';
import { alphabetical } from '../../platform/database/paging';
import { overseenChildren } from '../stories/access';
import type { Asked } from './wordings';

type Listed = ChildAnswers & { timeZone: string };

async function childAnswers(db: Db, actor: Actor, { post }: Asked): Promise<Listed[]> {
  const { rows } = await sql<Listed>`
    with children as (
      select distinct on (o.student_id) o.student_id, c.name as class_name, s.time_zone
      from ${overseenChildren(actor, post.id)} o join classes c on c.id = o.class_id join schools s on s.id = c.school_id
      order by o.student_id, c.name
    ), given as (
      select a.student_id,
        case when bool_and(a.allowed is not false) then 'yes' when bool_or(a.allowed) then 'disagree' else 'no' end as status,
        json_agg(json_build_object(
          'by', u.name, 'onPaper', a.on_paper, 'allowed', a.allowed, 'replies', a.replies, 'signedName', a.signed_name,
          'signedAt', a.signed_at, 'wordingId', w.id,
          'outdated', (w.words ->> 'title', w.words ->> 'text') <> (${post.title}::text, ${post.text}::text)
        ) order by a.signed_at) as answers
      from access.standing_answers a join users u on u.id = a.user_id join wordings w on w.id = a.wording_id
      where a.post_id = ${post.id} group by a.student_id
    )
    select s.id, s.first_name, s.last_initial, c.class_name, c.time_zone,
      coalesce(g.status, 'missing') as status, coalesce(g.answers, '[]') as answers
    from children c join students s on s.id = c.student_id left join given g on g.student_id = s.id
    order by ${alphabetical('c.className')}, ${alphabetical('s.firstName')}, s.last_initial, s.id`.execute(db);
  return rows;
}

export async function answersPage(
  db: Db,
  actor: Actor,
  asked: Asked,
  offset: number,
): Promise<Reply<'GET /api/stories/:storyId/answers'>> {
  const all = await childAnswers(db, actor, asked);
  const items = all.slice(offset, offset + pageSizes.families);
  const count = (wanted: AnswerStatus): number => all.filter(({ status }) => status === wanted).length;
  const wordingIds = items.flatMap(({ answers }) => answers.map((answer) => answer.wordingId));
  const kept = await db.selectFrom('wordings').selectAll().where(sql<boolean>`id = any (${wordingIds})`).execute();
  return {
    items,
    total: all.length,
    counts: { yes: count('yes'), no: count('no'), disagree: count('disagree'), missing: count('missing') },
    wordings: kept.map(({ id, words }): Wording => ({ id, ...words })),
  };
}

/** A row for each answer, and one for each child with none. */
export async function answersCsv(db: Db, actor: Actor, asked: Asked, i18n: I18n): Promise<string> {
  const words: Record<AnswerStatus, string> = {
    yes: i18n._({ id: 'csv.yes', message: 'Yes' }),
    no: i18n._({ id: 'csv.no', message: 'No' }),
    disagree: i18n._({ id: 'csv.disagree', message: 'Guardians disagree' }),
    missing: i18n._({ id: 'csv.missing', message: 'No answer' }),
  };
  const onPaper = i18n._({ id: 'csv.on_paper', message: 'On paper' });
  const header = [
    i18n._({ id: 'csv.class', message: 'Class' }),
    i18n._({ id: 'csv.student', message: 'Student' }),
    i18n._({ id: 'csv.status', message: 'Result' }),
    i18n._({ id: 'csv.by', message: 'Answered by' }),
    i18n._({ id: 'csv.answer', message: 'Answer' }),
    i18n._({ id: 'csv.signed_name', message: 'Signed as' }),
    i18n._({ id: 'csv.signed_at', message: 'Time' }),
    ...asked.questions.map(({ text }) => text),
  ];
  const rows = (await childAnswers(db, actor, asked)).flatMap(
    ({ className, firstName, lastInitial, status, answers, timeZone }) => {
      const child = [className, `${firstName} ${lastInitial}`.trim(), words[status]];
      const given = answers.map((answer) => [
        answer.by,
        answer.allowed === false ? words.no : words.yes,
        answer.onPaper ? onPaper : answer.signedName,
        new Date(answer.signedAt).toLocaleString('sv', { timeZone }),
        ...answer.replies,
      ]);
      return (given.length > 0 ? given : [[]]).map((cells) =>
        header.map((_, index) => [...child, ...cells][index] ?? ''),
      );
    },
  );
  return toCsv([header, ...rows]);
}
