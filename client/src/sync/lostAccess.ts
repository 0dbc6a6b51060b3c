import type { Me } from '@classroom/contract/accounts';
import type { Account } from './account';
import { createEmitter } from './emitter';
import { queryCacheOf } from './queryCache';
import { wipeCachedContent } from './wipe';

function holdings({ roles, schools, ...me }: Me): string[] {
  const classes = [...me.classes, ...me.pastClasses];
  const children = classes.flatMap(({ id, children }) => children.map((child) => `${id} ${child.id}`));
  return [...roles, ...classes.map(({ id }) => id), ...schools.map(({ id }) => id), ...children];
}

/** Catches a loss whose live event never arrived, because the device was off. */
export function hasLostAccess(before: Me, now: Me): boolean {
  const held = new Set(holdings(now));
  return holdings(before).some((holding) => !held.has(holding));
}

/** For whatever else holds the server's content in memory. */
export const accessChanges = createEmitter<Account>();

/**
 * The client holds no access rules, so it cannot tell what is still allowed. It drops everything and reads again.
 * What is on screen stays until the server answers, unless something is known to be lost.
 */
export async function dropContent(account: Account, { evenOnScreen }: { evenOnScreen: boolean }): Promise<void> {
  const cache = queryCacheOf(account);
  if (evenOnScreen) for (const id of cache.ids()) cache.forget(id);
  else cache.forgetOffScreen();
  await wipeCachedContent();
  accessChanges.emit(account);
  await cache.reload(cache.ids());
}
