import { nearestLanguage, ownLanguages } from '@classroom/contract/languages';
import type { PrintedInvitation } from '@classroom/contract/rosterInvitations';
import type { App } from '../../platform/app';
import { auditEach } from '../../platform/audit';
import { createLink, draftLink } from '../../platform/auth/oneTimeLinks';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { DAY } from '../../platform/clock';

const LIFETIME = 30 * DAY;

interface Invited {
  id: string;
  language: string;
}

/** It opens in the invited person's language. */
function urlOf({ config }: App, path: string, { language }: Invited): string {
  const spoken = nearestLanguage(language, ownLanguages) ?? 'en';
  return `${config.publicUrl}${path}${spoken === 'en' ? '' : `?lang=${spoken}`}`;
}

export async function linkToMail(app: App, change: Change, person: Invited, email: string): Promise<string> {
  const { path } = await createLink(change, 'claim', { lifetime: LIFETIME, userId: person.id, email });
  return urlOf(app, path, person);
}

/** Earlier links go on working, since two teachers may each print one for the same parent. */
export async function printInvitations(
  app: App,
  change: Change,
  { userId: printedBy }: Actor,
  people: (Invited & Omit<PrintedInvitation, 'link' | 'expiresAt'>)[],
): Promise<PrintedInvitation[]> {
  if (people.length === 0) return [];
  const { tx, now } = change;
  const links = people.map((to) => ({ to, ...draftLink(now, 'claim', { lifetime: LIFETIME, userId: to.id }) }));
  const [rows, printings] = [links.map(({ row }) => row), links.map(({ id }) => ({ id, printedBy }))];
  await tx.insertInto('oneTimeLinks').values(rows).execute();
  await tx.insertInto('printedInvitations').values(printings).execute();
  await auditEach(
    change,
    people.map(({ id }) => ({ actorId: printedBy, action: 'invitation_printed', subjectId: id })),
  );
  return links.map(({ to, path, expiresAt }) => ({ ...to, link: urlOf(app, path, to), expiresAt }));
}
