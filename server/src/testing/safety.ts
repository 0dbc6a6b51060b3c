import { randomUUID } from 'node:crypto';
import type { ReportKind } from '@classroom/contract/moderation';
import type { Person } from './people';

/** Answers with the restriction's id. */
export async function bar(office: Person, adult: { id: string }, studentId: string): Promise<string> {
  const { items } = await office.api('POST /api/students/:studentId/restrictions', {
    params: { studentId },
    body: { id: randomUUID(), userId: adult.id },
  });
  return items.find(({ userId }) => userId === adult.id)?.id ?? '';
}

export function lift(office: Person, studentId: string, restrictionId: string) {
  return office.api('DELETE /api/students/:studentId/restrictions/:restrictionId', {
    params: { studentId, restrictionId },
  });
}

export function consent(by: Person, studentId: string, allowed: boolean) {
  return by.api('PUT /api/students/:studentId/photo-consent', { params: { studentId }, body: { allowed } });
}

/** Answers with the report's id. */
export async function report(by: Person, kind: ReportKind, targetId: string, reason = ''): Promise<string> {
  const id = randomUUID();
  await by.api('POST /api/reports', { body: { id, kind, targetId, reason } });
  return id;
}
