import { displayName } from '@classroom/contract/studentNames';
import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@/sync/useQuery';
import { Note } from '@/ui/Note';
import { space } from '@/ui/theme/metrics';

/** Names the children who must not appear: those in these classes, or with none chosen, in any of the viewer's. */
export function NoPhotosNote({ classIds = [], inset }: { classIds?: string[]; inset?: boolean }) {
  const { t } = useLingui();
  const refusals = useQuery('GET /api/photo-refusals', {}, { staleOn: ['roster'] }).data?.items ?? [];
  const names = refusals
    .filter((child) => classIds.length === 0 || child.classIds.some((id) => classIds.includes(id)))
    .map(displayName);
  if (names.length === 0) return null;
  return (
    <Note
      icon="camera-off-outline"
      title={t`Must not appear in photos`}
      text={names.join(', ')}
      style={inset && { marginHorizontal: space.l }}
    />
  );
}
