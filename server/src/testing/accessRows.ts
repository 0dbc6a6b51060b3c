import type { Name } from '@classroom/contract/api';
import type { Row, Rows, Who, World } from './accessTable';
import { type Person, signedIn } from './people';

const files = import.meta.glob<Rows>('../features/**/*.access.ts', { eager: true, import: 'default' });

/** Every feature's rows of the access table: a real request for each endpoint. */
export const accessRows = Object.values(files).flatMap((file) => Object.entries(file)) as [Name, Row<Name>][];

/** Each call has a login of its own, so that signing out or changing a password leaves the others working. */
export async function callerFor({ server, people }: World, who: Who): Promise<Person> {
  return who === 'anonymous' ? ({ api: server.anonymous } as Person) : signedIn(server, people[who]);
}
