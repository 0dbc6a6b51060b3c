import { setTimeout as sleep } from 'node:timers/promises';
import { sameLanguage } from '@classroom/contract/languages';
import type { Words } from '@classroom/contract/translation';
import type { App } from '../../platform/app';
import type { Db } from '../../platform/database/database';
import type { NoticeKind } from '../../platform/events/notice';
import { i18nFor } from '../../platform/i18n';
import type { Source } from '../translation/sources';
import { translationOf } from '../translation/translations';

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

async function promptTranslation(app: App, source: Source, reader: string): Promise<Words | undefined> {
  const translate = async (): Promise<Words | undefined> => {
    const language = await app.translators.targetFor(reader);
    return language ? translationOf(app, source, language, async () => {}) : undefined;
  };
  return Promise.race([translate().catch(() => undefined), sleep(TRANSLATION_WAIT_MS, undefined, { ref: false })]);
}

export const announced: NoticeKind<About> = {
  name: 'announced',
  topic: 'announcements',
  word: (i18n, { from }) =>
    i18n._({ id: 'notice.announced', message: 'An announcement from {from}', values: { from } }),
  detail,
};

export const answerWanted: NoticeKind<About> = {
  name: 'answer_wanted',
  topic: 'announcements',
  word: (i18n, { from }) =>
    i18n._({ id: 'notice.answer_wanted', message: '{from} needs your answer', values: { from } }),
  detail,
};

export const urgentAlert: NoticeKind<About> = {
  name: 'urgent_alert',
  topic: 'announcements',
  urgent: true,
  word: (i18n, { from }) =>
    i18n._({ id: 'notice.urgent_alert', message: 'Urgent alert from {from}', values: { from } }),
  detail,
  async mail(app, { postId }, language) {
    const source = await wordsOf(app.db, postId);
    if (!source) return [];
    const translated = sameLanguage(source.lang, language) ? undefined : await promptTranslation(app, source, language);
    const i18n = i18nFor(language);
    const note = i18n._({ id: 'mail.translated', message: 'This is a machine translation. The original follows.' });
    return [...(translated ? [translated.title, translated.text, note] : []), source.title, source.text].filter(
      Boolean,
    );
  },
};

export const answerDue: NoticeKind<{ from: string }> = {
  name: 'answer_due',
  topic: 'announcements',
  word: (i18n, values) =>
    i18n._({ id: 'notice.answer_due', message: 'Reminder: {from} still needs your answer', values }),
  mail: async () => [],
};
