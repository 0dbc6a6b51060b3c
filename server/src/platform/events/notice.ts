import type { DeepLink } from '@classroom/contract/links';
import type { I18n } from '@lingui/core';
import type { Audience } from '../audience';

/** What a reader switches on or off as one. */
export type Topic = 'messages' | 'stories' | 'comments' | 'joining' | 'calendar' | 'signups' | 'points';

export interface NoticeKind<Params extends object = object> {
  name: string;
  topic: Topic;
  /** In the reader's language. It may show on a lock screen, so it holds no text of a message, story or comment. */
  word(i18n: I18n, params: Params): string;
}

export interface Notice<Params extends object = object> {
  audience: Audience;
  link: DeepLink;
  params: Params;
  /** Who caused it, and so is not told. */
  actorId?: string;
}
