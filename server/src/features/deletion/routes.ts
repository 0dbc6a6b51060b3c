import { ApiError } from '@classroom/contract/errors';
import { sql } from 'kysely';
import { audit } from '../../platform/audit';
import { clearSessionCookie } from '../../platform/auth/requests';
import type { Db } from '../../platform/database/database';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { adultId } from '../accounts/access';
import { accessOwnAccount } from '../accounts/signIn';
import { deleteAccount, isHeld, purgeDeletedAccounts } from './purge';

async function isLastAdmin(db: Db, userId: string): Promise<boolean> {
  const { rows } = await sql`
    select from access.roles mine where mine.user_id = ${userId} and mine.role = 'district_admin'
      and not exists (select from access.roles other where other.district_id = mine.district_id and other.user_id <> mine.user_id)`.execute(
    db,
  );
  return rows.length > 0;
}

export const deletion: Feature = {
  jobs: [purgeDeletedAccounts],
  routes: [
    route('GET /api/me/deletion', async ({ app: { db, clock }, actor }) => {
      const userId = adultId(actor);
      const paid = db.selectFrom('access.paidPeriods').select('id').where('userId', '=', userId);
      return {
        lastAdmin: await isLastAdmin(db, userId),
        held: await isHeld(db, userId),
        subscribed: (await paid.where('until', '>', clock.now()).executeTakeFirst()) !== undefined,
      };
    }),

    route('POST /api/me/deletion', async (context) => {
      const { app, actor, body } = context;
      const { id } = await accessOwnAccount(app, actor, 'password', body.password);
      const held = await app.write(async (change) => {
        const { tx } = change;
        // The lock that ending a position takes, so that two admins cannot each leave the district to the other.
        await sql`select from districts where id in (select district_id from access.roles where user_id = ${id}) order by id for no key update`.execute(
          tx,
        );
        if (await isLastAdmin(tx, id)) throw new ApiError('last_admin');
        await audit(change, { actorId: id, action: 'account_deleted', subjectId: id });
        await deleteAccount(change, id);
        return isHeld(tx, id);
      });
      clearSessionCookie(context);
      return { held };
    }),
  ],
};
