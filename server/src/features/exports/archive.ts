import { type PassThrough, Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { sql } from 'kysely';
import { ZipFile } from 'yazl';
import type { Storage } from '../../platform/storage';
import { type PhotoPlace, pathOf } from '../photos/files';
import { type Dossier, type Reader, timeOf } from './dossier';
import { csvOf, indexPage, messageBlock, pageStart, photoFile, type RecordedMessage, sheetFile } from './pages';

const BATCH = 500;

type Entry = [path: string, content: Readable];

async function threadsOf(
  { db, nameOf }: Reader,
  { threadIds }: Dossier,
): Promise<{ id: string; title: string; file: string }[]> {
  const { rows } = await sql<{ id: string; title: string }>`
    select t.id, ${nameOf('t.parentId')} || ' – ' || coalesce(${nameOf('t.teacherId')}, s.name) as title
    from threads t left join schools s on s.id = t.school_id where t.id = any (${threadIds}::uuid[]) order by title, t.id`.execute(
    db,
  );
  return rows.map((thread, at) => ({ ...thread, file: `conversation-${at + 1}.html` }));
}

async function* messagesOf(reader: Reader, { messages }: Dossier, threadId: string): AsyncGenerator<RecordedMessage[]> {
  let seq = 0;
  while (true) {
    const { rows } = await sql<RecordedMessage>`
      select m.seq, m.body, ${reader.nameOf('m.senderId')} as sender,
        ${timeOf(reader, 'm.sentAt')} as sent_at, ${timeOf(reader, 'm.unsentAt')} as unsent_at,
        (select json_build_object('id', id, 'folder', folder) from photos where id = m.photo_id) as photo
      from messages m join threads t on t.id = m.thread_id
      where m.thread_id = ${threadId} and m.seq > ${seq} and ${messages} order by m.seq limit ${sql.lit(BATCH)}`.execute(
      reader.db,
    );
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    seq = last.seq;
  }
}

/** Each entry is read to its end before the next is asked for, so the photos come last, once the pages have named them. */
async function* entriesOf(reader: Reader, dossier: Dossier, storage: Storage): AsyncGenerator<Entry> {
  const threads = await threadsOf(reader, dossier);
  const inSheets = dossier.sheets.flatMap(({ rows }) => rows.flat().filter(Array.isArray).flat() as PhotoPlace[]);
  const photos = new Map(inSheets.map((photo) => [photo.id, photo]));
  async function* conversation({ id, title }: { id: string; title: string }): AsyncGenerator<string> {
    yield pageStart(reader, title);
    for await (const batch of messagesOf(reader, dossier, id)) {
      for (const { photo } of batch) if (photo) photos.set(photo.id, photo);
      yield batch.map((message) => messageBlock(reader, message)).join('');
    }
  }

  yield ['index.html', Readable.from(indexPage(reader, dossier, threads))];
  for (const sheet of dossier.sheets) yield [sheetFile(sheet), Readable.from(csvOf(sheet))];
  for (const thread of threads) yield [thread.file, Readable.from(conversation(thread), { highWaterMark: 1 })];

  // One lost file must not keep a family from the rest of the record.
  const missing: string[] = [];
  for (const photo of photos.values()) {
    const bytes = await storage.read(pathOf(photo, 'full')).catch(() => undefined);
    if (bytes) yield [photoFile(photo), bytes];
    else missing.push(photoFile(photo));
  }
  if (missing.length > 0) yield ['missing.txt', Readable.from([reader.words.missingPhotos, ...missing].join('\n'))];
}

/** Made as fast as it is read. A failure breaks the download off, so half a record never passes for a whole one. */
export function zipOf(reader: Reader, dossier: Dossier, storage: Storage): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  let current: Readable | undefined;
  output.on('close', () => current?.destroy());
  zip.on('error', (error) => output.destroy(error));

  async function fill(): Promise<void> {
    for await (const [path, content] of entriesOf(reader, dossier, storage)) {
      current = content;
      if (output.destroyed) return void content.destroy();
      zip.addReadStream(content, path, { compress: !path.endsWith('.jpg') });
      await finished(content);
    }
    zip.end();
  }
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
