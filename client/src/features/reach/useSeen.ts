import type { Story } from '@classroom/contract/stories';
import { useEffect, useRef } from 'react';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { useIsLookedAt } from '@/ui/useIsLookedAt';

/** Scrolling past is not seeing. */
const LOOKED_FOR_MS = 800;

/** Tells the school which of these posts, now on screen, a parent has looked at. */
export function useSeen(onScreen: Story[]): void {
  const told = useRef(new Set<string>()).current;
  const looking = useIsLookedAt();
  const isParent = useMe().role === 'parent';
  const unseen = onScreen.flatMap(({ id, seen }) => (seen || told.has(id) ? [] : id)).join();

  useEffect(() => {
    if (!isParent || !looking || !unseen) return;
    const ids = unseen.split(',');
    const timer = setTimeout(() => {
      // Offline, it is told the next time that they look.
      api('POST /api/stories/seen', { body: { ids } }).then(
        () => {
          for (const id of ids) told.add(id);
        },
        () => {},
      );
    }, LOOKED_FOR_MS);
    return () => clearTimeout(timer);
  }, [isParent, looking, unseen, told]);
}
