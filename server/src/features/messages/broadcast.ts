import { createHash } from 'node:crypto';
import type { Body } from '@classroom/contract/api';
import { limits } from '@classroom/contract/limits';
import { sql } from 'kysely';
import type { App } from '../../platform/app';
import type { Actor } from '../../platform/auth/tokens';
import { notFound } from '../../platform/http/route';
import { invalidField } from '../../platform/http/validation';
import { sendMessage } from './send';
import { contactsWhere, openTeacherThreads } from './threads';

/** The same for every retry, so that one cut short halfway finishes without repeating itself. */
function copyId(id: string, userId: string): string {
  const digest = createHash('sha256')
    .update(id + userId)
    .digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

/** An ordinary message in each family's own thread, so that each answers privately and none learns of the others. */
export async function broadcast(
  app: App,
  actor: Actor,
  { id, body, userIds, classIds }: Body<'POST /api/messages'>,
): Promise<number> {
  if (actor.role !== 'teacher') throw notFound();
  const isNamed = sql<boolean>`(k.other_id = any (${userIds}::uuid[]) or k.class_id = any (${classIds}::uuid[]))`;
  const contacts = await contactsWhere(app.db, actor, isNamed);
  const recipients = contacts.map((contact) => contact.otherId);
  if (userIds.some((userId) => !recipients.includes(userId))) throw notFound();
  if (recipients.length === 0) throw invalidField('userIds', 'no_recipients');
  if (recipients.length > limits.recipients) throw invalidField('userIds', 'too_many', limits.recipients);

  const threads = await openTeacherThreads(app.db, actor, contacts);
  // Sent together, they share one statement.
  await Promise.all(
    threads.map(({ threadId, otherId }) => sendMessage(app, actor, { id: copyId(id, otherId), body, threadId })),
  );
  return recipients.length;
}
