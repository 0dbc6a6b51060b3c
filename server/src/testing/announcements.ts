import { randomUUID } from 'node:crypto';
import type { Body } from '@classroom/contract/api';
import type { Story } from '@classroom/contract/stories';
import type { Person } from './people';
import type { TestServer } from './server';

export const A_PDF = '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF';

export const aSlip = { kind: 'permission' as const, dueDay: '2090-05-12', questions: ['Any allergies?'] };
export const anAcknowledgement = { ...aSlip, kind: 'acknowledgement' as const, questions: [] };

export function announce(by: Person, more: Partial<Body<'POST /api/announcements'>>): Promise<Story> {
  return by.api('POST /api/announcements', {
    body: { id: randomUUID(), title: 'Zoo trip', text: 'We leave at nine.', photos: [], ...more },
  });
}

export function attachPdf(by: Person, bytes: string | Buffer = A_PDF, attachmentId = randomUUID()) {
  return by.api('PUT /api/attachments/:attachmentId', {
    params: { attachmentId },
    query: { name: 'Menu.pdf' },
    file: new Blob([bytes]),
  });
}

export const shownOf = (story: Story) => ({ title: story.announcement.title, text: story.text });

export function sign(by: Person & { studentId: string }, story: Story, more = {}) {
  return by.api('PUT /api/stories/:storyId/slips/:studentId', {
    params: { storyId: story.id, studentId: by.studentId },
    body: { ...shownOf(story), allowed: true, replies: ['None'], signedName: 'R. Reyes', ...more },
  });
}

export function note(by: Person & { studentId: string }, day: string, more = {}) {
  const body = { id: randomUUID(), studentId: by.studentId, kind: 'absent' as const, day, ...more };
  return by.api('POST /api/attendance-notes', { body }).then(() => body.id);
}

/** Gives someone a confirmed address, and answers with it. */
export async function withEmail({ app }: TestServer, { id, identifier }: Person): Promise<string> {
  await app.db.updateTable('users').set({ emailVerifiedAt: app.clock.now() }).where('id', '=', id).execute();
  return identifier;
}
