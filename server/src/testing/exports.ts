import { strFromU8, unzipSync } from 'fflate';

/** A zip's files by path, and all of its pages and sheets as one text. */
export function opened(zip: Uint8Array): {
  files: Record<string, Uint8Array>;
  text: string;
  read(path: string): string;
} {
  const files = unzipSync(zip);
  const read = (path: string): string => strFromU8(files[path]);
  return {
    files,
    read,
    text: Object.keys(files)
      .filter((path) => !path.endsWith('.jpg'))
      .map(read)
      .join('\n'),
  };
}

export async function exported({ api }, name: string, input = {}) {
  const { id } = await api(name, input);
  const response = await api('GET /api/exports/:exportId', { params: { exportId: id } });
  return opened(new Uint8Array(await response.arrayBuffer()));
}

export const recordOf = (by, { studentId }, body = {}) =>
  exported(by, 'POST /api/students/:studentId/exports', { params: { studentId }, body });

export const positionOf = async ({ api }, { name }): Promise<string> =>
  (await api('GET /api/staff', { query: { search: name } })).items[0].id;

export const hold = ({ api }, { studentId }) => api('PUT /api/students/:studentId/hold', { params: { studentId } });
export const liftHold = ({ api }, { studentId }) =>
  api('DELETE /api/students/:studentId/hold', { params: { studentId } });
