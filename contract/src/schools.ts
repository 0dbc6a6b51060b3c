import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Id, Instant, Name, QueryNumber, Search, TimeZone } from './fields';

export const School = type({
  id: Id,
  name: 'string',
  timeZone: 'string',
  principalNames: 'string[]',
  classCount: 'number',
  studentCount: 'number',
});
export type School = typeof School.infer;

const SchoolDetails = type({ name: Name, timeZone: TimeZone });

/** What ending the year would do, or did, in one school. */
export const YearEnd = type({
  schoolId: Id,
  schoolName: 'string',
  /** Set if its year was ended in the last six months. It is then left alone. */
  endedAt: Instant.or('null'),
  classes: 'number',
  /** Classes from the last 60 days, in a school that has older ones: next year's, unless `archiveRecent` is set. */
  recentClasses: 'number',
  students: 'number',
  promoted: 'number',
  graduating: 'number',
  guardians: 'number',
});
export type YearEnd = typeof YearEnd.infer;

export const schoolEndpoints = defineEndpoints({
  'GET /api/schools': {
    summary: 'The schools that the viewer administers',
    query: type({ 'search?': Search, 'offset?': QueryNumber }),
    reply: type({ items: School.array(), total: 'number' }),
  },
  'GET /api/district/first-steps': {
    summary: 'Which of its first steps a new district has taken. An invitation that still works counts',
    reply: type({ students: 'boolean', staff: 'boolean', families: 'boolean', announcement: 'boolean' }),
  },
  'GET /api/time-zones': { summary: 'The time zones that a school may have', reply: type({ items: 'string[]' }) },
  'POST /api/schools': {
    summary: 'Create a school, under an id made by the caller. A repeat changes nothing',
    body: SchoolDetails.merge({ id: Id }),
  },
  'PUT /api/schools/:schoolId': { summary: "Change a school's name or time zone", body: SchoolDetails },
  'GET /api/year-end': {
    summary: "What ending the year would do, in one school or all of the viewer's",
    query: type({ 'schoolId?': Id, 'archiveRecent?': "'true' | 'false'" }),
    reply: type({ items: YearEnd.array() }),
  },
  'POST /api/year-end': {
    summary: 'Archive the classes, move each student up a grade, and keep their guardians',
    body: type({ 'schoolId?': Id, 'archiveRecent?': 'boolean' }),
    reply: type({ items: YearEnd.array() }),
  },
});
