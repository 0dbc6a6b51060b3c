import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY } from '../../platform/clock';
import { aPerson, aSchool, PASSWORD } from '../../testing/people';
import { NOT_FOUND, refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';

const server = useServer();
const LINK_INVALID = { error: 'link_invalid' };

async function aPrincipal(districtId?) {
  const school = await aSchool(server, { districtId });
  const principal = await aPerson(server, { role: 'principal', schoolId: school.schoolId });
  const invite = async (body = {}) => {
    const invitation = await principal.api('POST /api/staff/invitations', {
      body: { name: 'Lee', role: 'teacher', schoolId: school.schoolId, ...body },
    });
    return { ...invitation, token: invitation.link.split('/invite/')[1] };
  };
  return { ...school, principal, invite };
}

const signUp = ({ token }) =>
  server.anonymous('POST /api/invitations/sign-up', {
    body: { token, name: 'Lee', identifier: randomUUID(), password: PASSWORD },
  });

test('an invitation makes one teacher, once', async () => {
  const { principal, schoolId, invite } = await aPrincipal();
  const invitation = await invite();
  expect(await server.anonymous('POST /api/invitations/preview', { body: { token: invitation.token } })).toEqual({
    name: 'Lee',
    role: 'teacher',
    placeName: 'School',
    email: null,
    invitedBy: principal.name,
  });
  const { token } = await signUp(invitation);
  expect(await server.as(token)('GET /api/me')).toMatchObject({ roles: ['teacher'], schools: [{ id: schoolId }] });
  expect(await refusalOf(signUp(invitation))).toEqual(LINK_INVALID);
  expect((await principal.api('GET /api/staff/invitations')).items).toEqual([]);
});

test('a parent who accepts keeps one account with both roles', async () => {
  const { token } = await (await aPrincipal()).invite({ role: 'office' });
  const session = await (await aPerson(server)).api('POST /api/invitations/accept', { body: { token } });
  expect(await server.as(session.token)('GET /api/me')).toMatchObject({ role: 'office', roles: ['office', 'parent'] });
});

test("a principal grants no district admin, no principal, and nothing in another's school", async () => {
  const { districtId, invite } = await aPrincipal();
  const { schoolId } = await aSchool(server, { districtId });
  for (const position of [{ role: 'district_admin', schoolId: undefined }, { role: 'principal' }, { schoolId }]) {
    expect(await refusalOf(invite(position))).toEqual(NOT_FOUND);
  }
});

test('an invitation dies when it is withdrawn, when it lapses, and when its sender loses the right to send it', async () => {
  const { principal, invite } = await aPrincipal();
  const [withdrawn, lapsed] = [await invite(), await invite()];
  await principal.api('DELETE /api/staff/invitations/:invitationId', { params: { invitationId: withdrawn.id } });
  expect(await refusalOf(signUp(withdrawn))).toEqual(LINK_INVALID);
  server.clock.advance(14 * DAY);
  expect(await refusalOf(signUp(lapsed))).toEqual(LINK_INVALID);

  const orphaned = await invite();
  await server.app.db
    .updateTable('memberships')
    .set({ endedAt: server.clock.now() })
    .where('userId', '=', principal.id)
    .execute();
  expect(await refusalOf(signUp(orphaned))).toEqual(LINK_INVALID);
});

test("the staff list holds the viewer's scope and no more", async () => {
  const first = await aPrincipal();
  const second = await aPrincipal(first.districtId);
  const admin = await aPerson(server, { role: 'district_admin', districtId: first.districtId });
  const names = async ({ api }, query = {}) =>
    (await api('GET /api/staff', { query })).items.map(({ name }) => name).sort();

  expect(await names(first.principal)).toEqual([first.principal.name]);
  expect(await names(admin)).toEqual([admin.name, first.principal.name, second.principal.name].sort());
  expect(await names(admin, { search: second.principal.name.toUpperCase() })).toEqual([second.principal.name]);
  expect(await names(admin, { search: '%' })).toEqual([]);
});
