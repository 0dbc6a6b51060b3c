import type { DeepLink } from '@classroom/contract/links';
import type { Topic } from '@classroom/contract/topics';
import type { I18n } from '@lingui/core';
import type { App } from '../app';
import type { Audience } from '../audience';
import type { Db } from '../database/database';

export interface NoticeKind<Params extends object = object> {
  name: string;
  topic: Topic;
  /** In the reader's language. It may show on a lock screen, so it holds no text of a message, story or comment. */
  word(i18n: I18n, params: Params): string;
  /** That text, read when a push leaves, for those who asked for previews. Null if it is gone, which cancels the push. */
  detail?(db: Db, params: Params): Promise<string | null>;
  /** Stands in for `detail` in a preview, in the reader's language. */
  translatedDetail?(app: App, params: Params, language: string): Promise<string | undefined>;
  /** Its `detail` is a title that was written for many, which a digest shows whatever the reader's lock screen does. */
  titled?: true;
  /** Passes mutes and quiet hours. */
  urgent?: true;
  /** Sends it by mail too, with these paragraphs between its title and its link. */
  mail?(app: App, params: Params, language: string): Promise<string[]>;
}

export interface Notice<Params extends object = object> {
  audience: Audience;
  link: DeepLink;
  params: Params;
  /** Who caused it, and so is not told. */
  actorId?: string;
  /** Anyone else whom `params` names. A notification goes when this account or the actor's is deleted. */
  namedId?: string;
}
