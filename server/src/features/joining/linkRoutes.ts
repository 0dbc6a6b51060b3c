import { withoutLastName } from '@classroom/contract/studentNames';
import { announceAccess } from '../../platform/auth/logins';
import { sessionFor } from '../../platform/auth/requests';
import { notFound, type Route, route } from '../../platform/http/route';
import { accessClassByCode, accessLinkToDecide } from './access';
import { approvedChildren, approveLink, decideLink, requestLink } from './links';
import { approveFromRecords } from './records';
import { announceRoster, changeRoster, teachersOf } from './roster';

export const linkRoutes: Route[] = [
  route('POST /api/class-codes/preview', async ({ app, body, request }) => {
    const { id, name } = await accessClassByCode(app, body.code, request.ip);
    return { className: name, teacherNames: (await teachersOf(app.db, id)).map((teacher) => teacher.name) };
  }),

  route('GET /api/children', async ({ app: { db }, actor }) => {
    if (actor.role === 'student') throw notFound();
    const awaited = await db
      .selectFrom('parentLinks')
      .where('parentId', '=', actor.userId)
      .where('status', '=', 'pending')
      .where('studentId', 'is', null)
      .select(['studentId', 'firstName', 'lastInitial'])
      .distinct()
      .orderBy('firstName')
      .execute();
    return { items: [...(await approvedChildren(db, actor.userId)), ...awaited] };
  }),

  route('POST /api/links', async (context) => {
    const { app, actor, body, request } = context;
    if (actor.role === 'student') throw notFound();
    const { code, firstName, lastInitial, studentId = null } = body;
    const schoolClass = await accessClassByCode(app, code, request.ip);
    const linkId = await app.write((change) =>
      requestLink(change, actor.userId, schoolClass, { ...withoutLastName({ firstName, lastInitial }), studentId }),
    );
    return { linkId, ...(await sessionFor(context, { ...actor, role: 'parent' })) };
  }),

  route('DELETE /api/links/:linkId', ({ app, actor, params }) =>
    app.write(async (change) => {
      const { classId } = await change.tx
        .deleteFrom('parentLinks')
        .where('id', '=', params.linkId)
        .where('parentId', '=', actor.userId)
        .where('status', 'in', ['pending', 'rejected'])
        .returning('classId')
        .executeTakeFirstOrThrow(notFound);
      announceRoster(change, classId);
      announceAccess(change, actor.userId);
    }),
  ),

  route('POST /api/links/approve-from-records', async ({ app, actor }) => {
    if (actor.role !== 'teacher' && actor.role !== 'principal') throw notFound();
    return { approved: await app.write((change) => approveFromRecords(change, actor)) };
  }),

  route('POST /api/links/:linkId/approve', ({ app, actor, params, body }) =>
    changeRoster(app, actor, async (change) => {
      const request = await accessLinkToDecide(change.tx, actor, params.linkId, 'pending');
      await approveLink(change, actor, request, body.studentId);
      return request.link.classId;
    }),
  ),

  route('POST /api/links/:linkId/reject', ({ app, actor, params }) =>
    changeRoster(app, actor, async (change) => {
      const { link } = await accessLinkToDecide(change.tx, actor, params.linkId, 'pending');
      await decideLink(change, actor, link, 'rejected');
      return link.classId;
    }),
  ),

  route('POST /api/links/:linkId/revoke', ({ app, actor, params }) =>
    changeRoster(app, actor, async (change) => {
      const { link } = await accessLinkToDecide(change.tx, actor, params.linkId, 'approved');
      await decideLink(change, actor, link, 'revoked');
      return link.classId;
    }),
  ),
];
