import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';

/** How far a new teacher has come. Nothing for anyone else. */
export function useFirstSteps() {
  const teaches = useMe().role === 'teacher';
  return useQuery('GET /api/first-steps', teaches ? {} : null, { staleOn: ['roster', 'stories'] }).data?.steps;
}
