import type { NoticeKind } from '../../platform/events/notice';

export const storyPosted: NoticeKind<{ author: string }> = {
  name: 'story_posted',
  topic: 'stories',
  word: (i18n, values) => i18n._({ id: 'notice.story_posted', message: '{author} shared a new story', values }),
};

export const commentAdded: NoticeKind<{ author: string }> = {
  name: 'comment_added',
  topic: 'comments',
  word: (i18n, values) => i18n._({ id: 'notice.comment_added', message: '{author} commented on a story', values }),
};
