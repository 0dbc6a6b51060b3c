import { useQuery } from '@/sync/useQuery';

export function useSendsMail(): boolean {
  return useQuery('GET /api/server').data?.sendsMail ?? false;
}
