import type { Topic } from '@classroom/contract/topics';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { IconName } from '@/ui/icons/Icon';

export const topicLooks: Record<Topic, { label: MessageDescriptor; icon: IconName }> = {
  messages: { label: msg`Messages`, icon: 'message-outline' },
  announcements: { label: msg`Announcements`, icon: 'bullhorn-outline' },
  attendance: { label: msg`Absence notes`, icon: 'account-clock-outline' },
  stories: { label: msg`Stories`, icon: 'image-outline' },
  comments: { label: msg`Comments`, icon: 'comment-outline' },
  calendar: { label: msg`Events and reminders`, icon: 'calendar-outline' },
  signups: { label: msg`Wishlist and volunteers`, icon: 'hand-heart-outline' },
  points: { label: msg`Daily summary of points`, icon: 'star-outline' },
  joining: { label: msg`Requests to join`, icon: 'account-plus-outline' },
};
