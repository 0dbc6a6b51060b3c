/** The screen that each kind of notification opens. */
const screens = {
  home: () => '/',
  account: () => '/settings',
  note: () => '/attendance',
  event: (id: string) => `/calendar/${id}`,
  points: (id: string) => `/points/${id}`,
  wishlist: () => '/signups/wishlist',
  roster: (id: string) => `/classes/${id}`,
  report: () => '/reports',
  scheduled: () => '/scheduled',
  story: (id: string) => `/stories/${id}`,
  thread: (id: string) => `/messages/${id}`,
} as const;

export type LinkType = keyof typeof screens;
export const linkTypes = Object.keys(screens) as LinkType[];

export interface DeepLink {
  type: LinkType;
  id: string;
}

export function pathOf({ type, id }: DeepLink): string {
  return screens[type](id);
}

/** `pathOf`, with the class where one screen serves several. */
export function addressOf(link: DeepLink): string {
  return link.type === 'wishlist' ? `${pathOf(link)}?classId=${link.id}` : pathOf(link);
}

/** Where a tap on a notification leads first: it checks access and picks the role, then goes on to `addressOf`. */
export function openingPathOf({ type, id }: DeepLink): string {
  return `/open/${type}/${id}`;
}

const channels = {
  thread: 'messages',
  story: 'stories',
  event: 'calendar',
  wishlist: 'signups',
  points: 'points',
} as const satisfies Partial<Record<LinkType, string>>;

export type Channel = (typeof channels)[keyof typeof channels] | 'school' | 'urgent';

/** The Android channel in which a notification shows. Silencing stories must not silence an urgent alert. */
export function channelOf({ data: { type }, urgent }: Alert): Channel {
  if (urgent) return 'urgent';
  return (channels as Partial<Record<LinkType, Channel>>)[type] ?? 'school';
}

/** What a push holds. */
export interface Alert {
  title: string;
  /** Empty unless the reader asked for previews. */
  body: string;
  data: DeepLink;
  urgent?: boolean;
}
