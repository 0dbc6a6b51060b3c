import type { ClassSummary } from '@classroom/contract/joining';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';

function useClasses() {
  const decides = ['teacher', 'principal', 'office'].includes(useMe().role);
  return useQuery('GET /api/classes', decides ? {} : null, { staleOn: ['roster'] }).data;
}

/** How many requests to join wait for this person's answer. */
export function useWaitingFamilies(): number {
  return useClasses()?.pendingTotal ?? 0;
}

/** The classes where they wait, among the first page of classes. */
export function useWaitingClasses(): ClassSummary[] {
  return useClasses()?.items.filter(({ pendingCount }) => pendingCount > 0) ?? [];
}
