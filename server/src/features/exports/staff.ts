import { addDays } from '@classroom/contract/days';
import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { instantAt } from '../../platform/database/wallClock';
import { notFound } from '../../platform/http/route';
import { accessDistrict } from '../accounts/access';
import { barredRecordThreads, barredStudents } from '../custody/barred';
import { administeredSchools } from '../schools/access';
import { type Dossier, type Reader, recordedName } from './dossier';
import { commentsSheet, pointsSheet, storiesSheet } from './sheets';

export interface StaffRequest {
  positionId: string;
  from: string;
  to: string;
}

/** Anyone who holds or held a position in the actor's district. */
export async function accessStaffMember(
  db: Db,
  actor: Actor,
  positionId: string,
): Promise<{ userId: string; name: string; districtId: string }> {
  const { id: districtId } = await accessDistrict(db, actor);
  const member = await db
    .selectFrom('memberships as m')
    .select(['m.userId', recordedName('m.userId').as('name')])
    .where('m.id', '=', positionId)
    .where((eb) => eb('m.districtId', '=', districtId).or('m.schoolId', 'in', administeredSchools(actor)))
    .executeTakeFirstOrThrow(notFound);
  return { ...member, districtId };
}

/** What they did as staff of this district. What they wrote as a parent belongs to their child's record. */
export async function staffDossier(
  reader: Reader,
  actor: Actor,
  { positionId, from, to }: StaffRequest,
): Promise<Dossier> {
  const { db, words, timeZone } = reader;
  const { userId, name } = await accessStaffMember(db, actor, positionId);
  const schools = administeredSchools(actor);
  const within = (column: string): RawBuilder<unknown> =>
    sql`${sql.ref(column)} >= ${instantAt(from, '00:00', timeZone)} and ${sql.ref(column)} < ${instantAt(addDays(to, 1), '00:00', timeZone)}`;
  const isOurs = (postId: string): RawBuilder<unknown> =>
    sql`exists (select from post_audiences a join classes c on c.id = a.class_id where a.post_id = ${sql.ref(postId)} and c.school_id in ${schools}
      union all select from post_schools a where a.post_id = ${sql.ref(postId)} and a.school_id in ${schools})`;

  const { rows: threads } = await sql<{ id: string }>`
    select t.id from threads t left join classes c on c.id = t.class_id
    where coalesce(t.school_id, c.school_id) in ${schools} and t.parent_id <> ${userId} and (t.teacher_id = ${userId} or t.teacher_id is null)
      and t.id not in ${barredRecordThreads(actor)}
      and exists (select from messages m where m.thread_id = t.id and ${within('m.sentAt')} and ${userId} in (t.teacher_id, m.sender_id))`.execute(
    db,
  );

  return {
    title: words.staffTitle(name, from, to),
    notes: [],
    sheets: [
      await storiesSheet(
        reader,
        sql`p.author_id = ${userId} and ${within('p.postedAt')} and ${isOurs('p.id')}`,
        sql`true`,
      ),
      await commentsSheet(
        reader,
        sql`k.author_id = ${userId} and k.from_teacher and ${within('k.createdAt')} and ${isOurs('k.postId')}`,
      ),
      await pointsSheet(
        reader,
        sql`a.awarded_by = ${userId} and ${within('a.createdAt')} and c.school_id in ${schools}
          and a.student_id not in ${barredStudents(actor)}`,
      ),
    ],
    threadIds: threads.map(({ id }) => id),
    messages: within('m.sentAt'),
  };
}
