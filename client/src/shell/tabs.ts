const mostTabs = 5;

/** Splits a role's destinations into those with a tab of their own and those under More. */
export function splitTabs<T>(all: readonly T[]): { tabs: T[]; more: T[] } {
  const count = all.length > mostTabs ? mostTabs - 1 : mostTabs;
  return { tabs: all.slice(0, count), more: all.slice(count) };
}

/** Screens with no tab of their own. A story belongs to Home, or for those who have none to Announcements. */
const belongsTo: Record<string, string[]> = {
  '/stories': ['/', '/announcements'],
  '/scheduled': ['/', '/announcements'],
  '/import': ['/admin'],
  '/year-end': ['/admin'],
  '/audit': ['/admin'],
};

/** Whether an address lies in a destination. */
export function isWithin(href: string, pathname: string): boolean {
  const section = `/${pathname.split('/')[1]}`;
  return (belongsTo[section] ?? [section]).includes(href);
}
