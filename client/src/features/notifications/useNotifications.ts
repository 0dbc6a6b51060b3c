import { type PagedResult, usePagedQuery } from '@/sync/useQuery';

export function useNotifications(): PagedResult<'GET /api/notifications'> {
  return usePagedQuery('GET /api/notifications', {}, { staleOn: ['notifications', 'access'] });
}
