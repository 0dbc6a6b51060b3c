import type { ScheduledContent } from '@classroom/contract/scheduling';
import { t } from '@lingui/core/macro';
import { formatDateTime } from '@/i18n/format';
import { api } from '@/sync/api';
import { refresh } from '@/sync/useQuery';
import { toast } from '@/ui/toast';
import type { SendTime } from './SendLater';

/** It waits for the server, so that a wrong time is refused while the draft is still there. */
export async function schedule(sendId: string, { day, time }: SendTime, content: ScheduledContent): Promise<void> {
  const sendAt = new Date(`${day}T${time}:00`).toISOString();
  await api('PUT /api/scheduled/:sendId', { params: { sendId }, body: { sendAt, ...content } });
  const when = formatDateTime(sendAt);
  toast(t`Scheduled for ${when}`);
  await refresh('GET /api/scheduled');
}
