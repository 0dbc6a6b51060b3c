const mostTabs = 5;

/** Splits a role's destinations into those with a tab of their own and those under More. */
export function splitTabs<T>(all: readonly T[]): { tabs: T[]; more: T[] } {
  const count = all.length > mostTabs ? mostTabs - 1 : mostTabs;
  return { tabs: all.slice(0, count), more: all.slice(count) };
}

/** Where a screen belongs for a role that has no destination for it: the first of these that the role does have. */
const belongsTo: Record<string, string[]> = {
  '/stories': ['/', '/announcements'],
  '/scheduled': ['/', '/announcements'],
  '/announcements': ['/'],
  '/notifications': ['/', '/messages', '/admin'],
  '/notifications/settings': ['/settings'],
  '/premium': ['/settings'],
  '/family': ['/settings'],
  '/verify': ['/settings'],
  '/my-data': ['/settings'],
  '/delete-account': ['/settings'],
  '/import': ['/admin', '/classes'],
  '/year-end': ['/admin'],
  '/audit': ['/admin'],
};

/** Which of a role's destinations an address lies in. */
export function destinationAt<T extends { href: string }>(pathname: string, all: readonly T[]): T | undefined {
  const section = `/${pathname.split('/')[1]}`;
  const places = [section, ...(belongsTo[pathname] ?? belongsTo[section] ?? [])];
  return places.flatMap((place) => all.filter(({ href }) => href === place))[0];
}
