import { nearestLanguage, ownLanguages } from '@classroom/contract/languages';
import type { PrintedInvitation } from '@classroom/contract/rosterInvitations';
import type { App } from '../../platform/app';
import { createLink } from '../../platform/auth/oneTimeLinks';
import type { Change } from '../../platform/change';
import { DAY } from '../../platform/clock';

const LIFETIME = 30 * DAY;

/**
 * Earlier links go on working, since two teachers may each print one for the same parent. The link opens in the
 * invited person's language.
 */
export async function issueInvitation(
  app: App,
  change: Change,
  { id: userId, language }: { id: string; language: string },
  how: { email: string } | { printedBy: string },
): Promise<Pick<PrintedInvitation, 'link' | 'expiresAt'>> {
  const email = 'email' in how ? how.email : undefined;
  const { id, path, expiresAt } = await createLink(change, 'claim', { lifetime: LIFETIME, userId, email });
  if ('printedBy' in how)
    await change.tx.insertInto('printedInvitations').values({ id, printedBy: how.printedBy }).execute();
  const spoken = nearestLanguage(language, ownLanguages) ?? 'en';
  return { link: `${app.config.publicUrl}${path}${spoken === 'en' ? '' : `?lang=${spoken}`}`, expiresAt };
}
