import { type RawBuilder, sql } from 'kysely';
import { childName, type Reader, type Sheet, sheetOf, timeOf, worded } from './dossier';

// Sheets that more than one kind of export holds. Each takes the condition that picks its rows.

type Which = RawBuilder<unknown>;

/** The photos `f` that a query finds, as one cell. */
export function photosIn(from: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`array(select json_build_object('id', f.id, 'folder', f.folder) ${from})`;
}

/** Awards `a`, in classes `c`. */
export function pointsSheet(reader: Reader, which: Which): Promise<Sheet> {
  const { words } = reader;
  return sheetOf(
    reader,
    ['points', words.points],
    [
      [words.date, timeOf(reader, 'a.createdAt')],
      [words.student, childName('s')],
      [words.class, sql`c.name`],
      [words.skill, sql`a.skill_name`],
      [words.points, sql`case when a.undone then 0 else a.value end`],
      [words.teacher, reader.nameOf('a.awardedBy')],
      [words.status, worded(sql`a.undone`, { true: words.undone })],
    ],
    sql`from awards a join classes c on c.id = a.class_id join students s on s.id = a.student_id
      where ${which} order by a.created_at, a.id`,
  );
}

/** Links `l`, to classes `c`. */
export function linksSheet(reader: Reader, which: Which): Promise<Sheet> {
  const { words } = reader;
  return sheetOf(
    reader,
    ['links', words.links],
    [
      [words.date, timeOf(reader, 'l.requestedAt')],
      [words.name, reader.nameOf('l.parentId')],
      [words.student, childName('l')],
      [words.class, sql`c.name`],
      [words.status, worded(sql`l.status`, words.linkStatus)],
    ],
    sql`from parent_links l join classes c on c.id = l.class_id where ${which} order by l.requested_at`,
  );
}

/** Posts `p`, with those of their photos `f` that `shown` picks. */
export function storiesSheet(reader: Reader, which: Which, shown: Which): Promise<Sheet> {
  const { words } = reader;
  const photos = sql`from post_photos pp join photos f on f.id = pp.photo_id where pp.post_id = p.id and ${shown} order by pp.position`;
  return sheetOf(
    reader,
    ['stories', words.stories],
    [
      [words.date, timeOf(reader, 'p.postedAt')],
      [
        words.class,
        sql`(select string_agg(c.name, ', ') from post_audiences a join classes c on c.id = a.class_id where a.post_id = p.id)`,
      ],
      [words.text, sql`p.text`],
      [words.photos, photosIn(photos)],
    ],
    sql`from posts p where ${which} and (p.text <> '' or exists (select ${photos})) order by p.posted_at`,
  );
}

/** Comments `k`. */
export function commentsSheet(reader: Reader, which: Which): Promise<Sheet> {
  const { words } = reader;
  return sheetOf(
    reader,
    ['comments', words.comments],
    [
      [words.date, timeOf(reader, 'k.createdAt')],
      [words.text, sql`k.text`],
    ],
    sql`from comments k where ${which} order by k.created_at`,
  );
}
