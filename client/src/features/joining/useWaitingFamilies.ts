import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';

/** How many requests to join wait for this person's answer. */
export function useWaitingFamilies(): number {
  const decides = ['teacher', 'principal', 'office'].includes(useMe().role);
  return useQuery('GET /api/classes', decides ? {} : null, { staleOn: ['roster'] }).data?.pendingTotal ?? 0;
}
