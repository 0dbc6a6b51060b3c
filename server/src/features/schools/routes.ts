import { pageSizes } from '@classroom/contract/limits';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import { alphabetical, contains, tableOf, total } from '../../platform/database/paging';
import type { Feature } from '../../platform/feature';
import { notFound, route } from '../../platform/http/route';
import { accessDistrict } from '../accounts/access';
import { knownTimeZone } from '../setup/timeZones';
import { administeredSchools } from './access';
import { firstStepsOf } from './firstSteps';
import { endYear, previewYearEnd } from './yearEnd';

const principalNames = sql<string[]>`array(
  select u.name from access.roles r join users u on u.id = r.user_id where r.school_id = s.id and r.role = 'principal' order by u.name
)`;
const classCount = sql<number>`(select count(*) from classes c where c.school_id = s.id and c.archived_at is null)`;
const studentCount = sql<number>`(select count(*) from students st where st.school_id = s.id and st.left_at is null)`;

export const schools: Feature = {
  routes: [
    route('GET /api/schools', async ({ app: { db }, actor, query }) =>
      tableOf(
        await db
          .selectFrom('schools as s')
          .where('s.id', 'in', administeredSchools(actor))
          .where(contains(query.search, 's.name'))
          .select(['s.id', 's.name', 's.timeZone', total])
          .select([principalNames.as('principalNames'), classCount.as('classCount'), studentCount.as('studentCount')])
          .orderBy(alphabetical('s.name'))
          .orderBy('s.id')
          .limit(pageSizes.table)
          .offset(query.offset ?? 0)
          .execute(),
      ),
    ),

    route('GET /api/district/first-steps', async ({ app, actor }) =>
      firstStepsOf(app, (await accessDistrict(app.db, actor)).id),
    ),

    route('GET /api/time-zones', async ({ app, actor }) => {
      await accessDistrict(app.db, actor);
      return { items: Intl.supportedValuesOf('timeZone') };
    }),

    route('POST /api/schools', ({ app, actor, body }) =>
      app.write(async (change) => {
        const { id: districtId } = await accessDistrict(change.tx, actor);
        const created = await change.tx
          .insertInto('schools')
          .values({ ...body, districtId, timeZone: knownTimeZone(body.timeZone) })
          .onConflict((conflict) => conflict.doNothing())
          .returning('id')
          .executeTakeFirst();
        if (created) await audit(change, { actorId: actor.userId, action: 'school_created', subjectId: created.id });
      }),
    ),

    route('PUT /api/schools/:schoolId', ({ app, actor, params, body }) =>
      app.write(async (change) => {
        const { id: districtId } = await accessDistrict(change.tx, actor);
        const { id } = await change.tx
          .updateTable('schools')
          .set({ name: body.name, timeZone: knownTimeZone(body.timeZone) })
          .where((eb) => eb.and({ id: params.schoolId, districtId }))
          .returning('id')
          .executeTakeFirstOrThrow(notFound);
        await audit(change, { actorId: actor.userId, action: 'school_changed', subjectId: id });
      }),
    ),

    route('GET /api/year-end', async ({ app, actor, query }) => ({
      items: await app.write((change) =>
        previewYearEnd(change, actor, { ...query, archiveRecent: query.archiveRecent === 'true' }),
      ),
    })),

    route('POST /api/year-end', async ({ app, actor, body }) => ({
      items: await app.write((change) => endYear(change, actor, body)),
    })),
  ],
};
