import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import { FATES } from './fates';

export async function applyFates(tx: Db, stage: 'atOnce' | 'purge', userId: string): Promise<void> {
  for (const [place, fate] of Object.entries(FATES)) {
    const treatment = stage === 'atOnce' ? 'atOnce' in fate && fate.atOnce : 'purge' in fate && fate.purge;
    if (!treatment) continue;
    const table = sql.table(place.slice(0, place.indexOf('.')));
    const act = treatment === 'delete' ? sql`delete from ${table}` : sql`update ${table} set ${sql.raw(treatment.set)}`;
    await sql`${act} where ${sql.ref(place)} = ${userId}`.execute(tx);
  }
}
