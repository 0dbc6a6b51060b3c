import type { NewAnnouncement } from '@classroom/contract/announcements';
import { fieldError } from '@classroom/contract/errors';
import type { Actor } from '../../platform/auth/tokens';
import type { Db } from '../../platform/database/database';
import { alphabetical } from '../../platform/database/paging';
import { notFound } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { loadUser } from '../accounts/users';
import { accessClassesAsTeacher } from '../joining/access';
import { administeredSchools } from '../schools/access';

export interface Addressed {
  classIds: string[];
  schoolIds: string[];
  /** Whom a notification names as the sender. */
  from: string;
  timeZone: string;
}

export function powersOf({ role }: Actor): { wholeDistrict: boolean; urgent: boolean } {
  return { wholeDistrict: role === 'district_admin', urgent: role === 'district_admin' || role === 'principal' };
}

export function schoolsOf(
  db: Db,
  actor: Actor,
): Promise<{ id: string; name: string; timeZone: string; districtName: string }[]> {
  return db
    .selectFrom('schools as s')
    .innerJoin('districts as d', 'd.id', 's.districtId')
    .where('s.id', 'in', administeredSchools(actor))
    .select(['s.id', 's.name', 's.timeZone', 'd.name as districtName'])
    .orderBy(alphabetical('s.name'))
    .execute();
}

export async function accessAudience(db: Db, actor: Actor, announcement: NewAnnouncement): Promise<Addressed> {
  const { classIds: wanted = [], schoolId, wholeDistrict, urgent } = announcement;
  const chosen = [wanted.length > 0, schoolId, wholeDistrict].filter(Boolean).length;
  if (chosen === 0) throw fieldError('classIds', 'empty_audience');
  if (chosen > 1) throw invalidField('classIds');
  const can = powersOf(actor);
  if ((urgent && !can.urgent) || (wholeDistrict && !can.wholeDistrict)) throw notFound();

  if (wanted.length > 0) {
    const classIds = [...new Set(wanted)];
    const timeZone = (await accessClassesAsTeacher(db, actor, classIds)).at(-1)?.timeZone ?? 'UTC';
    return { classIds, schoolIds: [], from: (await loadUser(db, actor.userId)).name, timeZone };
  }
  const schools = (await schoolsOf(db, actor)).filter(({ id }) => wholeDistrict || id === schoolId);
  const [first] = schools;
  if (!first) throw notFound();
  const from = wholeDistrict ? first.districtName : first.name;
  return { classIds: [], schoolIds: schools.map(({ id }) => id), from, timeZone: first.timeZone };
}
