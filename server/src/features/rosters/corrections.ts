import { splitFullName } from '@classroom/contract/studentNames';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Import } from './plan';
import { fold } from './read/table';

// A sheet gives guardians no id, so their key is their name and email, and correcting either makes a new key.

interface Candidate {
  key: string;
  name: string;
  email: string | null;
  id: string;
  formerKey: string;
  formerEmail: string | null;
}

/** Spouses often share an address and a last name, so the first name must stay, or differ as by a slip. */
function isRespelled(former: string, name: string): boolean {
  const { firstName, lastName } = splitFullName(name);
  const [first, last] = [fold(firstName), fold(lastName)];
  if (first.length >= 3 && (former.startsWith(first) || former.endsWith(first))) return true;
  return (
    first.length >= 4 &&
    former.startsWith(first.slice(0, 2)) &&
    former.endsWith(last) &&
    Math.abs(former.length - fold(name).length) <= 1
  );
}

function isCorrection({ name, email, formerKey, formerEmail }: Candidate): boolean {
  const [former = ''] = formerKey.split(' ');
  if (former === fold(name)) return true;
  // Someone listed with no name went by their address.
  return email === formerEmail && (former === fold(email ?? '') || isRespelled(former, name));
}

/** Each guardian who is new to a known child, beside each of that child's guardians whom the sheet no longer names. */
async function candidatesOf(tx: Db, { id, districtId, source }: Import): Promise<Candidate[]> {
  const { rows } = await sql<Candidate>`
    select distinct s.key, s.name, s.email, r.record_id as id, r.key as former_key, r.email as former_email, u.awaited
    from staged s
    join import_pairs p on p.import_id = ${sql.lit(id)} and p.kind = 'guardianship' and p.b = s.key
    join ids child on child.kind = 'student' and child.key = p.a
    join guardianships g on g.student_id = child.id and g.imported_from = ${sql.lit(source)}
    join roster_records r on r.record_id = g.user_id and r.kind = 'guardian'
      and r.district_id = ${sql.lit(districtId)} and r.source = ${sql.lit(source)}
    join users u on u.id = g.user_id
    where s.kind = 'guardian' and not exists (select from ids i where i.kind = s.kind and i.key = s.key)
      and not exists (select from staged named where named.kind = r.kind and named.key = r.key)
    order by u.awaited, s.key, former_key`.execute(tx);
  return rows;
}

/** Fills `corrected`, and gives those keys their guardian's id in `ids`. Of two who fit, one who has joined is kept. */
export async function recogniseCorrections(tx: Db, job: Import): Promise<void> {
  const [taken, corrected] = [new Set<string>(), [] as object[]];
  for (const candidate of (await candidatesOf(tx, job)).filter(isCorrection)) {
    const { key, id, formerKey } = candidate;
    if (taken.has(key) || taken.has(formerKey)) continue;
    taken.add(key).add(formerKey);
    corrected.push({ key, id, former_key: formerKey });
  }
  await sql`
    insert into corrected select * from json_populate_recordset(null::corrected, ${sql.lit(JSON.stringify(corrected))});
    insert into ids select 'guardian', key, id, false from corrected;
    analyze ids, corrected`.execute(tx);
}
