import { randomUUID } from 'node:crypto';
import type { Api } from '@classroom/contract/api';
import type { Role } from '@classroom/contract/roles';
import { hashPassword } from '../features/accounts/passwords';
import { createUser, grantRole, type Position } from '../features/accounts/users';
import { startLogin } from '../platform/auth/logins';
import type { TestServer } from './server';

export const PASSWORD = 'correct horse battery';
const passwordHash = hashPassword(PASSWORD);

export interface Person {
  id: string;
  name: string;
  identifier: string;
  role: Role;
  token: string;
  api: Api;
}

/** The same person on another device, or in another of their roles. */
export async function signedIn(
  server: TestServer,
  who: Omit<Person, 'token' | 'api'>,
  role = who.role,
): Promise<Person> {
  const token = await server.app.tokens.issue(await server.app.write((change) => startLogin(change, who.id, role)));
  return { ...who, role, token, api: server.as(token) };
}

/** Each has a name of their own, so a test can look for it in what others receive. */
export async function aPerson(
  server: TestServer,
  position: Position = { role: 'parent' },
  language = 'en',
): Promise<Person> {
  const tag = randomUUID().slice(0, 8);
  const account = { name: `${position.role} ${tag}`, identifier: `${tag}@school.example`, language };
  const hash = await passwordHash;
  const id = await server.app.write(async (change) => {
    const userId = await createUser(change, { ...account, passwordHash: hash });
    await grantRole(change, userId, position);
    return userId;
  });
  return signedIn(server, { ...account, id, role: position.role });
}

export interface School {
  schoolId: string;
  districtId: string;
}

export async function aSchool(
  server: TestServer,
  { districtId, timeZone = 'America/New_York' }: { districtId?: string; timeZone?: string } = {},
): Promise<School> {
  const { db } = server.app;
  districtId ??= (
    await db.insertInto('districts').values({ name: 'District' }).returning('id').executeTakeFirstOrThrow()
  ).id;
  const { id } = await db
    .insertInto('schools')
    .values({ districtId, name: 'School', timeZone })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { schoolId: id, districtId };
}

export interface Room extends School {
  classId: string;
  code: string;
  teacher: Person;
}

export interface Guardian extends Person {
  linkId: string;
  studentId: string;
}

export async function askToJoin(
  parent: Person,
  { code }: Room,
  firstName = 'Ana',
  studentId?: string,
): Promise<string> {
  return (await parent.api('POST /api/links', { body: { code, firstName, lastInitial: 'R', studentId } })).linkId;
}

/** Asks and is approved: for a new student, or for `studentId` on the roster. */
export async function join(
  parent: Person,
  room: Room,
  { firstName = 'Ana', studentId }: { firstName?: string; studentId?: string } = {},
): Promise<Guardian> {
  const linkId = await askToJoin(parent, room, firstName);
  const roster = await room.teacher.api('POST /api/links/:linkId/approve', { params: { linkId }, body: { studentId } });
  const student = roster.students.find(({ guardians }) => guardians.some((guardian) => guardian.linkId === linkId));
  return { ...parent, linkId, studentId: student?.id ?? '' };
}

export function revoke({ teacher }: Room, { linkId }: Guardian): Promise<unknown> {
  return teacher.api('POST /api/links/:linkId/revoke', { params: { linkId } });
}

/** A class whose approved `parents` each have one child in it. `parent` is the first of them. */
export async function aClass(
  server: TestServer,
  { parents: count = 1, school, teacher }: { parents?: number; school?: School; teacher?: Person } = {},
): Promise<Room & { parents: Guardian[]; parent: Guardian }> {
  const { schoolId, districtId } = school ?? (await aSchool(server));
  teacher ??= await aPerson(server, { role: 'teacher', schoolId });
  const roster = await teacher.api('POST /api/classes', {
    body: { name: `Room ${randomUUID().slice(0, 4)}`, schoolId },
  });
  const room = { schoolId, districtId, teacher, classId: roster.id, code: roster.code?.code ?? '' };
  const parents: Guardian[] = [];
  for (let index = 0; index < count; index++)
    parents.push(await join(await aPerson(server), room, { firstName: `Child${index}` }));
  return { ...room, parents, parent: parents[0] as Guardian };
}

/** The kinds of notification that someone has been sent, oldest first. */
export async function noticesOf(server: TestServer, { id }: Person): Promise<string[]> {
  await server.settle();
  const rows = await server.app.db
    .selectFrom('notifications')
    .select('kind')
    .where('userId', '=', id)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => row.kind);
}
