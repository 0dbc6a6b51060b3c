import { type Out, type Type, type } from 'arktype';
import { isRealDay } from './days';
import { limits } from './limits';
import { roles } from './roles';

export const Id = type(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** An instant as the server writes it: ISO 8601, in UTC. */
export const Instant = type('string').describe('an ISO 8601 instant');

export const Role = type.enumerated(...roles);

/** A BCP 47 tag such as `es` or `zh-Hans`. */
export const Language = type(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/);

type Trimmed = Type<(In: string) => Out<string>>;

export function optionalText(maxLength: number): Trimmed {
  return type('string')
    .atMostLength(maxLength)
    .pipe((text) => text.trim());
}

export function requiredText(maxLength: number): Trimmed {
  return type(/\S/)
    .atMostLength(maxLength)
    .pipe((text) => text.trim());
}

/** One line with something to see on it. Direction overrides go, since they would garble the text around the name. */
export function nameOf(maxLength: number): Trimmed {
  return type(/[^\s\u200b-\u200f\u202a-\u202e\u2060-\u2069]/)
    .atMostLength(maxLength)
    .pipe((text) =>
      text
        .replace(/[\u202a-\u202e]/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    );
}

export const Name = nameOf(limits.name);

export const Search = optionalText(100).pipe((text) => text.replace(/\s+/g, ' '));

/** A whole number in a query string, small enough for the database. */
export const QueryNumber = type(/^\d{1,9}$/).pipe(Number);

/** How many rows a table has. A district's are not counted, so a district admin gets null until the last page. */
export const Total = type('number | null');

/** Where the next page starts: the instant and id of the last row seen. */
export const Cursor = type(/^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** The secret in a one-time link. */
export const LinkToken = type('0 < string <= 100');

export const Person = type({ id: Id, name: 'string' });
export type Person = typeof Person.infer;

export const Child = type({ id: Id, firstName: 'string', lastInitial: 'string' });
export type Child = typeof Child.infer;

/** HH:MM on a 24-hour clock. */
export const TimeOfDay = type(/^([01]\d|2[0-3]):[0-5]\d$/);

export const TimeZone = type(/^[A-Za-z][\w+-]*(\/[\w+-]+){0,2}$/).atMostLength(64);

/** A plain date that exists, from 2000 to 2099. It has no zone, so it cannot slip to another day. */
export const Day = type(/^20\d\d-\d\d-\d\d$/).narrow(isRealDay);

/** What the switcher has chosen. With neither, all of the viewer's classes. */
export const ScopeQuery = type({ 'classId?': Id, 'studentId?': Id });
export type ScopeQuery = typeof ScopeQuery.infer;

export const Named = type({ id: Id, name: 'string' });
