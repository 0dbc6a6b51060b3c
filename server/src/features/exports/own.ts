import { type RawBuilder, sql } from 'kysely';
import { lookUp } from '../../platform/database/prepared';
import { identifierOf } from '../accounts/users';
import { barredStudents } from '../custody/barred';
import { type Dossier, type Reader, type Sheet, sheetOf, timeOf, worded } from './dossier';
import { commentsSheet, linksSheet, notesSheet, photosIn, slipsSheet, storiesSheet } from './sheets';

async function accountSheets(reader: Reader, userId: string): Promise<Sheet[]> {
  const { words } = reader;
  const listOf = (
    file: string,
    title: string,
    table: string,
    date: string,
    name: RawBuilder<unknown>,
  ): Promise<Sheet> =>
    sheetOf(
      reader,
      [file, title],
      [
        [words.date, timeOf(reader, date)],
        [words.name, name],
      ],
      sql`from ${sql.table(table)} where user_id = ${userId} order by ${sql.ref(date)}`,
    );
  return [
    await sheetOf(
      reader,
      ['account', words.account],
      [
        [words.date, timeOf(reader, 'u.createdAt')],
        [words.name, sql`u.name`],
        [words.identifier, identifierOf('u')],
        [words.language, sql`u.language`],
      ],
      sql`from users u where u.id = ${userId}`,
    ),
    await listOf('devices', words.devices, 'logins', 'createdAt', sql`device`),
    await listOf(
      'linked-accounts',
      words.linkedAccounts,
      'identities',
      'linkedAt',
      sql`concat_ws(' ', provider, label)`,
    ),
    await listOf('purchases', words.purchases, 'purchases', 'purchasedAt', sql`plan`),
    await sheetOf(
      reader,
      ['classes', words.classes],
      [[words.class, sql`c.name`]],
      sql`from access.teachers t join classes c on c.id = t.class_id where t.user_id = ${userId} order by c.created_at`,
    ),
  ];
}

/** An event's or item's own words come only while the person may still read them. */
async function responseSheets(reader: Reader, userId: string): Promise<Sheet[]> {
  const { words } = reader;
  const readableEvent = (idColumn: string): RawBuilder<unknown> =>
    sql`left join calendar_events e on e.id = ${sql.ref(idColumn)} and e.id in (select event_id from access.event_readers where user_id = ${userId})`;
  return [
    await sheetOf(
      reader,
      ['answers', words.answers],
      [
        [words.date, sql`e.start_day`],
        [words.name, sql`e.title`],
        [words.status, worded(sql`a.answer`, words.answer)],
        [words.number, sql`a.guests`],
      ],
      sql`from rsvps a ${readableEvent('a.eventId')} where a.user_id = ${userId} order by e.start_day`,
    ),
    await sheetOf(
      reader,
      ['sign-ups', words.signups],
      [
        [words.date, sql`e.start_day`],
        [words.name, sql`e.title || ' ' || s.label`],
      ],
      sql`from signups g join slots s on s.id = g.slot_id ${readableEvent('s.eventId')} where g.user_id = ${userId} order by e.start_day`,
    ),
    await sheetOf(
      reader,
      ['wishlist', words.claims],
      [
        [words.date, timeOf(reader, 'k.createdAt')],
        [words.name, sql`i.name`],
        [words.number, sql`k.qty`],
      ],
      sql`from claims k left join wishlist_items i on i.id = k.item_id and i.class_id in (select class_id from access.class_adults where user_id = ${userId})
        where k.parent_id = ${userId} and not k.cancelled order by k.created_at`,
    ),
    await sheetOf(
      reader,
      ['likes', words.likes],
      [[words.stories, timeOf(reader, 'p.postedAt')]],
      sql`from likes l join posts p on p.id = l.post_id where l.user_id = ${userId} order by p.posted_at`,
    ),
  ];
}

/** It opens nothing that the app would not: no thread or photo that they have lost, and no other person's unsent message. */
export async function ownDossier(reader: Reader, userId: string): Promise<Dossier> {
  const { db, words } = reader;
  const isParty = sql`${userId} in (t.parent_id, t.teacher_id)`;
  const { rows: threads } = await sql<{ id: string }>`
    select distinct t.id from access.thread_readers r
    join access.roles held on held.user_id = r.user_id and held.role = r.role
    join threads t on t.id = r.thread_id and t.last_seq > 0
    where r.user_id = ${userId} and (${isParty} or exists (select from messages m where m.thread_id = t.id and m.sender_id = ${userId}))`.execute(
    db,
  );
  const mayView = lookUp(sql`access.photo_viewers v where v.photo_id = f.id and v.user_id = ${userId}`);

  const sheets = [
    ...(await accountSheets(reader, userId)),
    await linksSheet(reader, sql`l.parent_id = ${userId} and (l.status = 'approved' or not l.from_records)`),
    await storiesSheet(reader, sql`p.author_id = ${userId}`, mayView),
    await commentsSheet(reader, sql`k.author_id = ${userId}`),
    ...(await responseSheets(reader, userId)),
    await slipsSheet(
      reader,
      sql`a.user_id = ${userId} and not a.on_paper and s.id not in ${barredStudents({ userId })}`,
    ),
    await notesSheet(reader, sql`n.author_id = ${userId} and s.id not in ${barredStudents({ userId })}`),
    await sheetOf(
      reader,
      ['photos', words.photos],
      [
        [words.date, timeOf(reader, 'f.createdAt')],
        [words.photos, photosIn(sql``)],
      ],
      sql`from photos f where f.owner_id = ${userId} and ${mayView} order by f.created_at`,
    ),
  ];
  return {
    title: words.ownTitle,
    notes: [],
    sheets: sheets.filter(({ rows }) => rows.length > 0),
    threadIds: threads.map(({ id }) => id),
    messages: sql`(m.sender_id = ${userId} or ${isParty} and m.unsent_at is null)`,
  };
}
