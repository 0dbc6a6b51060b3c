const mostTabs = 5;

/** Splits a role's destinations into those with a tab of their own and those under More. */
export function splitTabs<T>(all: readonly T[]): { tabs: T[]; more: T[] } {
  const count = all.length > mostTabs ? mostTabs - 1 : mostTabs;
  return { tabs: all.slice(0, count), more: all.slice(count) };
}

/** Whether an address lies in a destination. A story belongs to Home, or for those who have none to Announcements. */
export function isWithin(href: string, pathname: string): boolean {
  const section = `/${pathname.split('/')[1]}`;
  return section === href || (['/', '/announcements'].includes(href) && section === '/stories');
}
