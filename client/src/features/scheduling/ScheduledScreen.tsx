import type { Scheduled } from '@classroom/contract/scheduling';
import { useLingui } from '@lingui/react/macro';
import { formatDateTime } from '@/i18n/format';
import { api } from '@/sync/api';
import { refresh, useQuery } from '@/sync/useQuery';
import { Tag } from '@/ui/Badge';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Menu } from '@/ui/Menu';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';
import { toast, toastError } from '@/ui/toast';

function ScheduledRow({ item: { id, sendAt, summary, threadId, failed } }: { item: Scheduled }) {
  const { t } = useLingui();
  const params = { sendId: id };
  const name = summary || t`Photo`;

  async function sendNow() {
    await api('POST /api/scheduled/:sendId/send', { params });
    toast(t`Sent`);
    await refresh('GET /api/scheduled', 'GET /api/stories');
  }

  async function discard() {
    if (!(await confirm({ title: t`Delete this without sending it?`, action: t`Delete`, danger: true }))) return;
    await api('DELETE /api/scheduled/:sendId', { params });
    await refresh('GET /api/scheduled');
  }

  return (
    <Row
      icon={threadId ? 'message-outline' : 'bullhorn-outline'}
      title={name}
      detail={formatDateTime(sendAt)}
      end={failed ? <Tag label={t`Not sent`} tone="error" /> : null}
      actions={
        <Menu
          label={t`Options for ${name}`}
          items={[
            { label: t`Send now`, icon: 'send', onPress: () => sendNow().catch(toastError) },
            { label: t`Delete`, icon: 'delete-outline', danger: true, onPress: () => discard().catch(toastError) },
          ]}
        />
      }
    />
  );
}

export function ScheduledScreen() {
  const { t } = useLingui();
  return (
    <Screen title={t`Scheduled`} back="/">
      <Loaded query={useQuery('GET /api/scheduled', {}, { staleOn: ['scheduled'] })}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              doodle="plane"
              title={t`Nothing is scheduled`}
              text={t`Choose Send later when you write something.`}
            />
          ) : (
            <Section>
              {items.map((item) => (
                <ScheduledRow key={item.id} item={item} />
              ))}
            </Section>
          )
        }
      </Loaded>
    </Screen>
  );
}
