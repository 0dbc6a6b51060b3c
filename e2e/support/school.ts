import { randomUUID } from 'node:crypto';
import { type Api, createApi } from '@classroom/contract/api';
import type { StaffRole } from '@classroom/contract/roles';
import type { Server } from './server';

// Arranges people and classes through the API, so that a test spends its time on the screens that it is about.

export interface Person {
  server: Server;
  id: string;
  name: string;
  identifier: string;
  password: string;
  /** Calls as this person, on a login of its own that no browser shares. */
  api: Api;
}

export interface Parent extends Person {
  linkId: string;
}

export interface TestClass {
  classId: string;
  className: string;
  code: string;
  teacher: Person;
  /** Approved, each with one child. */
  parents: Parent[];
}

const families = [
  { name: 'Rosa Reyes', child: 'Ana R' },
  { name: 'Minh Tran', child: 'Bao T' },
  { name: 'Dana Cole', child: 'Eli C' },
];

const lastSegment = (link: string): string => link.slice(link.lastIndexOf('/') + 1);

function newAccount(name: string): Pick<Person, 'name' | 'identifier' | 'password'> {
  return { name, identifier: `${randomUUID().slice(0, 8)}@school.example`, password: 'a long test password' };
}

async function personWith(
  server: Server,
  token: string,
  login: Pick<Person, 'identifier' | 'password'>,
): Promise<Person> {
  const api = createApi(() => ({ baseUrl: server.url, headers: { authorization: `Bearer ${token}` } }));
  const { id, name } = await api('GET /api/me');
  return { ...login, server, id, name, api };
}

/** One of the demo's accounts, such as `teacher` or `parent`. */
export async function demoPerson(demo: Server, kind: string): Promise<Person> {
  const body = { identifier: `${kind}@demo.example`, password: 'classroom-demo' };
  return personWith(demo, (await demo.api('POST /api/sessions', { body })).token, body);
}

/** A server that has been set up. Tests share it, and each makes people and classes of its own. */
export class School {
  private constructor(
    readonly server: Server,
    readonly admin: Person,
    readonly schoolId: string,
  ) {}

  static async setUp(server: Server): Promise<School> {
    const account = newAccount('Alex Morgan');
    const place = { districtName: 'Riverbend District', schoolName: 'Maple Elementary', timeZone: 'America/Chicago' };
    const body = { ...account, ...place, token: lastSegment(await server.setupLink()) };
    const admin = await personWith(server, (await server.api('POST /api/setup', { body })).token, account);
    const { grantable } = await admin.api('GET /api/staff/invitations');
    return new School(server, admin, grantable.find(({ schoolId }) => schoolId)?.schoolId ?? '');
  }

  async aStaffMember(role: StaffRole, name = 'Priya Shah'): Promise<Person> {
    const position = role === 'district_admin' ? { role } : { role, schoolId: this.schoolId };
    const { link } = await this.admin.api('POST /api/staff/invitations', { body: { name, ...position } });
    const account = newAccount(name);
    const body = { ...account, token: lastSegment(link ?? '') };
    return personWith(this.server, (await this.server.api('POST /api/invitations/sign-up', { body })).token, account);
  }

  /** Signed up, and in no class. */
  async aParent(name = 'Sam Ortiz', language?: string): Promise<Person> {
    const account = newAccount(name);
    const { token } = await this.server.api('POST /api/accounts', { body: { ...account, language } });
    return personWith(this.server, token, account);
  }

  /** Asks to join for a child such as "Ana R", and is approved unless left `pending`. */
  async join(room: TestClass, parent: Person, child: string, { pending = false } = {}): Promise<Parent> {
    const [firstName = '', lastInitial = ''] = child.split(' ');
    const { linkId } = await parent.api('POST /api/links', { body: { code: room.code, firstName, lastInitial } });
    if (!pending) await room.teacher.api('POST /api/links/:linkId/approve', { params: { linkId }, body: {} });
    return { ...parent, linkId };
  }

  async aClass(options: { parents?: number; name?: string; teacher?: Person } = {}): Promise<TestClass> {
    const { parents = 1, name = 'Room 12', teacher = await this.aStaffMember('teacher') } = options;
    const roster = await teacher.api('POST /api/classes', { body: { name, schoolId: this.schoolId } });
    const room: TestClass = {
      classId: roster.id,
      className: name,
      code: roster.code?.code ?? '',
      teacher,
      parents: [],
    };
    for (let at = 0; at < parents; at += 1) {
      const family = families[at] ?? { name: `Parent ${at + 1}`, child: `Child${at + 1} P` };
      room.parents.push(await this.join(room, await this.aParent(family.name), family.child));
    }
    return room;
  }
}
