import { type Role, roles } from '@classroom/contract/roles';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useWaitingFamilies } from '@/features/joining/useWaitingFamilies';
import { useUnreadMessages } from '@/features/messages/useUnreadMessages';
import { useWaitingReports } from '@/features/moderation/useWaitingReports';
import type { IconName } from '@/ui/icons/Icon';

export type Destination = {
  href: `/${string}`;
  label: MessageDescriptor;
  /** For a tab, where the label would not fit. */
  shortLabel?: MessageDescriptor;
  icon: IconName;
  roles: readonly Role[];
  /** A hook that counts what waits there. */
  useBadge?: () => number;
};

const administration: Role[] = ['principal', 'office', 'district_admin'];

/** The tabs and the sidebar, in order. On a phone, what does not fit in five tabs goes under More. */
const destinations: Destination[] = [
  { href: '/', label: msg`Home`, icon: 'home-outline', roles: ['teacher', 'parent', 'student'] },
  {
    href: '/messages',
    label: msg`Messages`,
    icon: 'message-outline',
    roles: ['teacher', 'parent'],
    useBadge: useUnreadMessages,
  },
  {
    href: '/messages',
    label: msg`Office inbox`,
    shortLabel: msg`Inbox`,
    icon: 'message-outline',
    roles: ['principal', 'office'],
    useBadge: useUnreadMessages,
  },
  {
    href: '/announcements',
    label: msg`Announcements`,
    shortLabel: msg`News`,
    icon: 'bullhorn-outline',
    roles: ['principal', 'office'],
  },
  { href: '/admin', label: msg`District`, icon: 'domain', roles: ['district_admin'] },
  { href: '/calendar', label: msg`Calendar`, icon: 'calendar-outline', roles: ['teacher', 'parent'] },
  { href: '/points', label: msg`Points`, icon: 'star-outline', roles: ['teacher', 'parent', 'student'] },
  { href: '/signups', label: msg`Sign-ups`, icon: 'hand-heart-outline', roles: ['teacher', 'parent'] },
  { href: '/albums', label: msg`Albums`, icon: 'image-multiple-outline', roles: ['teacher', 'parent'] },
  {
    href: '/classes',
    label: msg`Classes`,
    icon: 'school-outline',
    roles: ['teacher', ...administration],
    useBadge: useWaitingFamilies,
  },
  { href: '/students', label: msg`Students`, icon: 'account-school-outline', roles: administration },
  { href: '/staff', label: msg`Staff`, icon: 'badge-account-outline', roles: administration },
  { href: '/admin', label: msg`School`, icon: 'domain', roles: ['principal'] },
  { href: '/announcements', label: msg`Announcements`, icon: 'bullhorn-outline', roles: ['district_admin'] },
  { href: '/reports', label: msg`Reports`, icon: 'flag-outline', roles: administration, useBadge: useWaitingReports },
  {
    href: '/attendance',
    label: msg`Absence notes`,
    icon: 'account-clock-outline',
    roles: ['teacher', 'parent', 'principal', 'office'],
  },
  { href: '/settings', label: msg`Settings`, icon: 'cog-outline', roles },
];

export function destinationsOf(role: Role): Destination[] {
  return destinations.filter((destination) => destination.roles.includes(role));
}

/** Whether a route, named as in `messages/index`, is the top of a tab. */
export function isTopRoute(name: string): boolean {
  const path = `/${name.replace(/\/?index$/, '')}`;
  return path === '/more' || destinations.some(({ href }) => href === path);
}
