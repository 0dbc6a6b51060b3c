import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { allSizes, pathOf } from '../../server/src/features/photos/files';
import { aSkill } from '../../server/src/testing/classroom';
import { aJpeg, aStory, aThread, send, upload } from '../../server/src/testing/content';
import { aClass } from '../../server/src/testing/people';
import type { TestServer } from '../../server/src/testing/server';
import type { ServerProcess } from './process';
import { outcomeOf } from './run';

export async function aBusyClass(server: TestServer) {
  const room = await aClass(server);
  return { ...room, threadId: await aThread(room.teacher, room.parent), skillId: await aSkill(room, 1) };
}

type BusyClass = Awaited<ReturnType<typeof aBusyClass>>;
type Kind = 'messages' | 'stories' | 'awards';

/** Six writers who, like the app's outbox, send each write again under its id until it is acknowledged. */
export class WriteLoad {
  readonly acknowledged: Record<Kind, string[]> = { messages: [], stories: [], awards: [] };
  /** How often each refusal came, or `no_answer`. */
  readonly failures: Record<string, number> = {};
  readonly #writers: Promise<void>[];
  #wanted = true;
  #abandoned = false;

  constructor(
    private readonly servers: ServerProcess[],
    private readonly room: BusyClass,
  ) {
    const kinds: Kind[] = ['messages', 'messages', 'messages', 'stories', 'stories', 'awards'];
    this.#writers = kinds.map((kind) => this.#keepWriting(kind));
    onTestFinished(() => {
      this.#abandoned = true;
    });
  }

  get count(): number {
    return Object.values(this.acknowledged).flat().length;
  }

  /** Resolves once more writes of every kind have been acknowledged. */
  async progress(): Promise<void> {
    const lists = Object.values(this.acknowledged);
    const before = lists.map(({ length }) => length);
    await expect.poll(() => lists.every(({ length }, at) => length > before[at] + 2), { interval: 10 }).toBe(true);
  }

  /** Resolves once the writes under way have been acknowledged too. */
  async finish(): Promise<void> {
    this.#wanted = false;
    await Promise.all(this.#writers);
  }

  async #write(kind: Kind, id: string, server: ServerProcess): Promise<unknown> {
    const { classId, threadId, skillId, parent } = this.room;
    const teacher = server.as(this.room.teacher);
    if (kind === 'messages') return send(teacher, threadId, id, { id });
    if (kind === 'awards') {
      const body = { id, skillId, studentIds: [parent.studentId] };
      return teacher.api('POST /api/classes/:classId/awards', { params: { classId }, body });
    }
    await upload(teacher, { classId }, await aJpeg(320, 240), id);
    return aStory({ ...this.room, teacher }, { id, text: id, photos: [{ id }] });
  }

  async #keepWriting(kind: Kind): Promise<void> {
    let id = randomUUID();
    let isUnsure = false;
    for (let turn = 0; (this.#wanted || isUnsure) && !this.#abandoned; turn++) {
      const outcome = await outcomeOf(this.#write(kind, id, this.servers[turn % this.servers.length]));
      isUnsure = outcome !== 'done';
      if (isUnsure) this.failures[outcome] = (this.failures[outcome] ?? 0) + 1;
      else {
        this.acknowledged[kind].push(id);
        id = randomUUID();
      }
      await sleep(isUnsure ? 100 : 5);
    }
  }
}

/** What is stored is exactly what was acknowledged: nothing lost, nothing doubled, and every photo whole. */
export async function expectExactly(server: TestServer, room: BusyClass, { acknowledged }: WriteLoad): Promise<void> {
  await server.settle();
  const { db, storage } = server.app;
  const column = async (query) => (await query.execute(db)).rows.map(({ value }) => value).sort();
  const [messages, stories] = [acknowledged.messages.toSorted(), acknowledged.stories.toSorted()];

  expect(await column(sql`select body as value from messages`)).toEqual(messages);
  expect(await column(sql`select max(seq) as value from messages`), 'no gap').toEqual([messages.length]);
  expect(await column(sql`select text as value from posts`)).toEqual(stories);
  expect(await column(sql`select photo_id as value from post_photos where photo_id = post_id`)).toEqual(stories);
  expect(await column(sql`select sum(value) as value from awards`)).toEqual([acknowledged.awards.length]);

  const told = sql`select params ->> 'messageId' as value from notifications
    where user_id = ${room.parent.id} and kind = 'message_sent'`;
  expect(await column(told), 'one notification a message').toEqual(messages);

  const photos = await db.selectFrom('photos').select(['id', 'folder']).execute();
  expect(photos).toHaveLength(stories.length);
  for (const photo of photos) {
    for (const size of allSizes) {
      const file = await buffer(await storage.read(pathOf(photo, size)));
      expect((await sharp(file).raw().toBuffer()).length).toBeGreaterThan(0);
    }
  }
}
