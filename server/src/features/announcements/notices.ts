import { setTimeout as sleep } from 'node:timers/promises';
import { sameLanguage } from '@classroom/contract/languages';
import type { Words } from '@classroom/contract/translation';
import type { App } from '../../platform/app';
import type { Db } from '../../platform/database/database';
import type { NoticeKind } from '../../platform/events/notice';
import { i18nFor } from '../../platform/i18n';
import type { Source } from '../translation/sources';
import { storedTranslation, translationOf } from '../translation/translations';

/** An alert does not wait for a slow engine. Its link leads to the translation all the same. */
const TRANSLATION_WAIT_MS = 5_000;

export interface About {
  postId: string;
  from: string;
}

function wordsOf(db: Db, postId: string): Promise<Source | undefined> {
  return db.selectFrom('posts').select(['id', 'title', 'text', 'lang']).where('id', '=', postId).executeTakeFirst();
}

async function detail(db: Db, { postId }: About): Promise<string | null> {
  return (await wordsOf(db, postId))?.title || null;
}

/** One deadline for each post, while an engine is at work on it. Or each batch and language would wait in turn. */
const deadlines = new Map<string, Promise<undefined>>();

async function promptTranslation(app: App, source: Source, reader: string): Promise<Words | undefined> {
  const language = sameLanguage(source.lang, reader)
    ? undefined
    : await app.translators.targetFor(reader).catch(() => undefined);
  if (!language) return undefined;
  const stored = await storedTranslation(app.db, source, language);
  if (stored) return stored;
  const deadline = deadlines.get(source.id) ?? sleep(TRANSLATION_WAIT_MS, undefined, { ref: false });
  deadlines.set(source.id, deadline);
  const work = translationOf(app, source, language, async () => {})
    .catch(() => undefined)
    .finally(() => deadlines.delete(source.id));
  return Promise.race([work, deadline]);
}

export const announced: NoticeKind<About> = {
  name: 'announced',
  topic: 'announcements',
  word: (i18n, { from }) =>
    i18n._({ id: 'notice.announced', message: 'An announcement from {from}', values: { from } }),
  detail,
  titled: true,
};

export const answerWanted: NoticeKind<About> = {
  name: 'answer_wanted',
  topic: 'announcements',
  word: (i18n, { from }) =>
    i18n._({ id: 'notice.answer_wanted', message: '{from} needs your answer', values: { from } }),
  detail,
  titled: true,
};

export const urgentAlert: NoticeKind<About> = {
  name: 'urgent_alert',
  topic: 'announcements',
  urgent: true,
  word: (i18n, { from }) =>
    i18n._({ id: 'notice.urgent_alert', message: 'Urgent alert from {from}', values: { from } }),
  detail,
  titled: true,
  async translatedDetail(app, { postId }, language) {
    const source = await wordsOf(app.db, postId);
    return source && (await promptTranslation(app, source, language))?.title;
  },
  async mail(app, { postId }, language) {
    const source = await wordsOf(app.db, postId);
    if (!source) return [];
    const translated = await promptTranslation(app, source, language);
    const i18n = i18nFor(language);
    const note = i18n._({ id: 'mail.translated', message: 'This is a machine translation. The original follows.' });
    return [...(translated ? [translated.title, translated.text, note] : []), source.title, source.text].filter(
      Boolean,
    );
  },
};

export const answerDue: NoticeKind<About> = {
  name: 'answer_due',
  topic: 'announcements',
  word: (i18n, { from }) =>
    i18n._({ id: 'notice.answer_due', message: 'Reminder: {from} still needs your answer', values: { from } }),
  detail,
  titled: true,
  mail: async () => [],
};
