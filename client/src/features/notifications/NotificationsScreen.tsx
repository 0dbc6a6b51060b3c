import { openingPathOf } from '@classroom/contract/links';
import { useLingui } from '@lingui/react/macro';
import { formatAgo } from '@/i18n/format';
import { api } from '@/sync/api';
import { Tag } from '@/ui/Badge';
import { IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { toastError } from '@/ui/toast';
import { PushOffer } from './PushOffer';
import { topicLooks } from './topics';
import { useNotifications } from './useNotifications';

export function NotificationsScreen() {
  const { t } = useLingui();
  const list = useNotifications();
  return (
    <Screen
      title={t`Notifications`}
      back="/"
      layout="fill"
      actions={
        <>
          {Boolean(list.data?.unread) && (
            <IconButton
              icon="check-all"
              label={t`Mark all as read`}
              onPress={() => api('POST /api/notifications/read').then(list.refresh, toastError)}
            />
          )}
          <IconButton icon="cog-outline" label={t`Notification settings`} href="/notifications/settings" />
        </>
      }
    >
      <PagedList
        query={list}
        rowHeight={72}
        header={<PushOffer />}
        row={({ title, topic, createdAt, read, link }) => (
          <Row
            icon={topicLooks[topic].icon}
            title={title}
            detail={formatAgo(createdAt)}
            bold={!read}
            end={read ? undefined : <Tag label={t`New`} tone="waiting" />}
            href={openingPathOf(link)}
          />
        )}
        empty={
          <EmptyState
            doodle="star"
            title={t`You're all caught up`}
            text={t`New messages and stories are listed here.`}
          />
        }
      />
    </Screen>
  );
}
