import { useLingui } from '@lingui/react/macro';
import { usePagedQuery } from '@/sync/useQuery';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { Feed } from '../stories/Feed';

/** The administration's feed. Teachers and families read announcements on Home. */
export function AnnouncementsScreen() {
  const { t } = useLingui();
  const feed = usePagedQuery('GET /api/stories', { query: {} }, { staleOn: ['stories'] });
  return (
    <Screen
      title={t`Announcements`}
      layout="fill"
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
