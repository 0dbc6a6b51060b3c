import type { NoticeKind } from '../../platform/events/notice';

export const linkRequested: NoticeKind<{ className: string }> = {
  name: 'link_requested',
  topic: 'joining',
  word: (i18n, values) => i18n._({ id: 'notice.link_requested', message: 'A family asks to join {className}', values }),
};

export const linkApproved: NoticeKind<{ className: string }> = {
  name: 'link_approved',
  topic: 'joining',
  word: (i18n, values) =>
    i18n._({ id: 'notice.link_approved', message: 'Welcome! You have joined {className}', values }),
};
