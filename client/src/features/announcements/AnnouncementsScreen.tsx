import { useLingui } from '@lingui/react/macro';
import { usePagedQuery, useQuery } from '@/sync/useQuery';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useIsWide } from '@/ui/theme/metrics';
import { Feed } from '../stories/Feed';

/** The administration's feed. Teachers and families read announcements on Home. */
export function AnnouncementsScreen() {
  const { t } = useLingui();
  const feed = usePagedQuery('GET /api/stories', { query: {} }, { staleOn: ['stories'] });
  const mayAlert = useQuery('GET /api/announcements/schools').data?.can.urgent;
  const alert = { label: t`Urgent alert`, icon: 'alert-outline', href: '/announcements/new?urgent=1' } as const;
  const wide = useIsWide();
  return (
    <Screen
      title={t`Announcements`}
      layout="fill"
      actions={mayAlert && (wide ? <Button {...alert} variant="text" compact /> : <IconButton {...alert} />)}
      mainAction={{ label: t`New announcement`, icon: 'bullhorn-outline', href: '/announcements/new' }}
    >
      <Feed
        feed={feed}
        empty={
          <EmptyState
            doodle="school"
            title={t`No announcements yet`}
            text={t`Tell every family at once, and see who has read it.`}
          />
        }
      />
    </Screen>
  );
}
