import { useQuery } from '@/sync/useQuery';

export function useWaitingReports(): number {
  return useQuery('GET /api/reports', {}, { staleOn: ['reports'] }).data?.waiting ?? 0;
}
