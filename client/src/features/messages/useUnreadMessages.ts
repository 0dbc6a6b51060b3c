import { useQuery } from '@/sync/useQuery';

export function useUnreadMessages(): number {
  return useQuery('GET /api/unread', {}, { staleOn: ['messages', 'threads'] }).data?.messages ?? 0;
}
