import { useEffect } from 'react';
import { usePagedQuery } from '@/sync/useQuery';
import type { Option } from '@/ui/Select';

/** Every school that the viewer administers, for a picker. */
export function useAllSchools(): Option<string>[] {
  const { items = [], hasMore, moreError, loadMore } = usePagedQuery('GET /api/schools');
  useEffect(() => {
    if (hasMore && !moreError) loadMore();
  });
  return items.map(({ id, name }) => ({ value: id, label: name }));
}
