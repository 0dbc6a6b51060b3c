import { strToU8, zipSync } from 'fflate';
import { aPerson, aSchool } from './people';
import type { TestServer } from './server';

export type Files = Record<string, string>;

export const zipOf = (files: Files): Uint8Array =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])));

const SHEET_HEADER =
  'Class,Teacher,Teacher email,Student ID,First name,Last name,Grade,Guardian name,Guardian email,Guardian language';

/** One class of numbered students, each with a guardian. `tag` keeps one test's addresses from another's. */
export function aSheet(count: number, tag = 'a', className = 'Owls'): string {
  const rows = Array.from(
    { length: count },
    (_, at) =>
      `${className},Dana Cole,dana.${tag}@school.example,${String(at).padStart(5, '0')},Child${at},Reyes,2,Parent ${at},p${at}.${tag}@home.example,Spanish`,
  );
  return [SHEET_HEADER, ...rows].join('\n');
}

export async function aDistrict(server: TestServer) {
  const school = await aSchool(server);
  const admin = await aPerson(server, { role: 'district_admin', districtId: school.districtId });
  return { ...school, admin, principal: await aPerson(server, { role: 'principal', schoolId: school.schoolId }) };
}

export async function settled(server: TestServer, { api }, { id: importId }) {
  await server.settle();
  return api('GET /api/imports/:importId', { params: { importId } });
}

export async function previewed(server: TestServer, by, content: string | Uint8Array | Files, query = {}) {
  const bytes = typeof content === 'string' || content instanceof Uint8Array ? content : zipOf(content);
  return settled(
    server,
    by,
    await by.api('POST /api/imports', { query: { fileName: 'roster.csv', ...query }, file: new Blob([bytes]) }),
  );
}

export async function applied(server: TestServer, by, job, body = {}) {
  return settled(server, by, await by.api('POST /api/imports/:importId/apply', { params: { importId: job.id }, body }));
}

export async function imported(server: TestServer, by, content: string | Uint8Array | Files, query = {}) {
  const job = await applied(server, by, await previewed(server, by, content, query));
  if (job.status !== 'applied') throw new Error(JSON.stringify(job.refusal));
  return job;
}

export async function rosterOf({ api }, search: string) {
  const { items } = await api('GET /api/classes', { query: { search } });
  return api('GET /api/classes/:classId', { params: { classId: items[0].id } });
}

export const tokenIn = (link: string): string => new URL(link).pathname.split('/').at(-1);
