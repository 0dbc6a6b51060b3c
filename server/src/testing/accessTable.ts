import type { Input, Name } from '@classroom/contract/api';
import { aStory, aThread, comment, send, upload } from './content';
import { aClass, aPerson, aSchool, askToJoin, join, type Person, revoke } from './people';
import type { TestServer } from './server';

/** Put this in a class's content. No one outside the class may ever receive it. */
export const CLASS_ONLY = 'for-this-class-only';

/** One class with a story and a thread, and every kind of user around it. */
export async function buildWorld(server: TestServer) {
  const room = await aClass(server, { parents: 2 });
  const { schoolId, districtId, classId, teacher, parent } = room;
  const otherRoom = await aClass(server, { school: room });
  const otherSchool = await aSchool(server, { districtId });

  const pending = await aPerson(server);
  const pendingLinkId = await askToJoin(pending, room);
  const revoked = await join(await aPerson(server), room, { studentId: parent.studentId });
  await revoke(room, revoked);

  const photo = await upload(teacher, { classId });
  const story = await aStory(room, { text: CLASS_ONLY, photos: [{ id: photo.id }], commentsOpen: true });
  await comment(parent, story.id, CLASS_ONLY);
  const threadId = await aThread(teacher, parent);
  await send(parent, threadId, CLASS_ONLY);

  const people = {
    teacher,
    parent,
    otherFamily: room.parents[1] as typeof parent,
    /** The child of `parent`. */
    student: await aPerson(server, { role: 'student', studentId: parent.studentId }),
    pending,
    revoked,
    outsider: await aPerson(server),
    otherClassParent: otherRoom.parent,
    otherTeacher: otherRoom.teacher,
    office: await aPerson(server, { role: 'office', schoolId }),
    principal: await aPerson(server, { role: 'principal', schoolId }),
    otherPrincipal: await aPerson(server, { role: 'principal', schoolId: otherSchool.schoolId }),
    districtAdmin: await aPerson(server, { role: 'district_admin', districtId }),
  };
  return { server, room, otherRoom, otherSchool, schoolId, classId, pendingLinkId, story, threadId, people, ...people };
}

export type World = Awaited<ReturnType<typeof buildWorld>>;
export type Who = keyof World['people'] | 'anonymous';

export const family: Who[] = ['parent', 'otherFamily'];
export const classAdults: Who[] = ['teacher', ...family];
export const classMembers: Who[] = [...classAdults, 'student'];
export const administration: Who[] = ['office', 'principal', 'otherPrincipal', 'districtAdmin'];
export const ourAdministration: Who[] = ['office', 'principal', 'districtAdmin'];
export const staff: Who[] = ['teacher', 'otherTeacher', ...administration];
export const allParents: Who[] = [...family, 'pending', 'revoked', 'outsider', 'otherClassParent'];
export const adults: Who[] = [...staff, ...allParents];
export const signedIn: Who[] = [...adults, 'student'];
export const everyone: Who[] = [...signedIn, 'anonymous'];

export interface Row<N extends Name> {
  /** Everyone else must be refused. */
  allowed: Who[];
  /** Makes a request about a real object. It is called again for each allowed user, so it may make one to use up. */
  input?(world: World, caller: Person): Input<N> | Promise<Input<N>>;
}

/** A feature's rows of the access table, the default export of its `*.access.ts`. */
export type Rows = { [N in Name]?: Row<N> };
