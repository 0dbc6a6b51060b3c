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
        words.sentTo,
        sql`(select string_agg(name, ', ') from (
          select c.name from post_audiences a join classes c on c.id = a.class_id where a.post_id = p.id
          union all select s.name from post_schools a join schools s on s.id = a.school_id where a.post_id = p.id) places)`,
      ],
      [words.title, sql`p.title`],
      [words.text, sql`p.text`],
      [words.photos, photosIn(photos)],
    ],
    sql`from posts p where ${which} and (p.title || p.text <> '' or exists (select ${photos})) order by p.posted_at`,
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

/** A wording's title, text and questions, a line each. */
function linesOf(wording: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`concat_ws(chr(10), ${wording} ->> 'title', nullif(${wording} ->> 'text', ''),
    (select string_agg(question, chr(10)) from jsonb_array_elements_text(${wording} -> 'questions') question))`;
}

/** Answers `a` to announcements, with the words as they stood at the time. */
export function slipsSheet(reader: Reader, which: Which): Promise<Sheet> {
  const { words } = reader;
  return sheetOf(
    reader,
    ['slips', words.slips],
    [
      [words.date, timeOf(reader, 'a.signedAt')],
      [words.student, childName('s')],
      [words.wording, linesOf(sql`w.words`)],
      [words.translationShown, linesOf(sql`w.words -> 'translated'`)],
      [words.answeredBy, reader.nameOf('a.userId')],
      [
        words.given,
        sql`concat_ws(chr(10), ${worded(sql`coalesce(a.allowed::text, 'read')`, { true: words.answer.yes, false: words.answer.no, read: words.acknowledged })},
          nullif(array_to_string(array_remove(a.replies, ''), chr(10)), ''))`,
      ],
      [words.signedAs, sql`case when a.on_paper then ${words.onPaper} else a.signed_name end`],
    ],
    sql`from answers a join wordings w on w.id = a.wording_id join students s on s.id = a.student_id
      where ${which} order by a.signed_at, a.post_id`,
  );
}

/** Absence, late and pickup notes `n`. */
export function notesSheet(reader: Reader, which: Which): Promise<Sheet> {
  const { words } = reader;
  const status = sql`(case when n.withdrawn then 'withdrawn' when n.confirmed_by is null then 'waiting' else 'confirmed' end)`;
  return sheetOf(
    reader,
    ['absence-notes', words.notes],
    [
      [words.date, sql`concat_ws(' ', n.day, n.time)`],
      [words.student, childName('s')],
      [
        words.note,
        sql`concat_ws(', ', ${worded(sql`n.kind`, words.noteKind)}, ${worded(sql`n.reason`, words.noteReason)})`,
      ],
      [words.pickupBy, sql`n.pickup_by`],
      [words.sentBy, reader.nameOf('n.authorId')],
      [words.status, worded(status, words.noteStatus)],
    ],
    sql`from attendance_notes n join students s on s.id = n.student_id where ${which} order by n.day, n.created_at`,
  );
}
