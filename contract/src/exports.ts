import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Day, Id } from './fields';

/** The login that asked for it has five minutes to start the download. */
export const Export = type({ id: Id, fileName: 'string' });
export type Export = typeof Export.infer;

export const exportEndpoints = defineEndpoints({
  'POST /api/me/exports': { summary: "Ask for the account's own data", reply: Export },
  'POST /api/students/:studentId/exports': {
    summary: "Ask for a student's record",
    body: type({
      /** Makes it this guardian's copy, which tells nothing of the others. Without it, the copy is the school's. */
      'guardianId?': Id,
      /** Adds threads that are also a sibling's, and so may tell of another child. */
      'withSharedThreads?': 'boolean',
    }),
    reply: Export,
  },
  'POST /api/staff/:positionId/exports': {
    summary: "Ask for a staff member's threads, stories, comments and awards, from one day to another",
    body: type({ from: Day, to: Day }),
    reply: Export,
  },
  'GET /api/exports/:exportId': {
    summary: 'Download an export, as a zip of pages, sheets and photos',
    download: 'application/zip',
  },
});
