import type { App } from '../../platform/app';
import { createLink, voidLinks } from '../../platform/auth/oneTimeLinks';
import { DAY } from '../../platform/clock';
import type { Db } from '../../platform/database/database';

export async function needsSetup(db: Db): Promise<boolean> {
  return !(await db
    .selectFrom('access.roles')
    .select('id')
    .where('districtId', 'is not', null)
    .limit(1)
    .executeTakeFirst());
}

/** A fresh link while there is no district admin. The one from the last start stops working. */
export function issueSetupLink(app: App): Promise<string | undefined> {
  return app.write(async (change) => {
    await voidLinks(change, 'setup');
    if (!(await needsSetup(change.tx))) return undefined;
    return app.config.publicUrl + (await createLink(change, 'setup', { lifetime: 7 * DAY })).path;
  });
}
