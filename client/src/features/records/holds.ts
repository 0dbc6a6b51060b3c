import { t } from '@lingui/core/macro';
import { api } from '@/sync/api';
import { refresh } from '@/sync/useQuery';
import { confirm } from '@/ui/confirm';

export async function placeHold(studentId: string): Promise<void> {
  await api('PUT /api/students/:studentId/hold', { params: { studentId } });
  await refresh('GET /api/holds');
}

export async function liftHold(studentId: string, child: string): Promise<void> {
  const message = t`Whatever the hold kept from being deleted is then deleted for good.`;
  if (!(await confirm({ title: t`Lift the hold on ${child}?`, message, action: t`Lift the hold`, danger: true })))
    return;
  await api('DELETE /api/students/:studentId/hold', { params: { studentId } });
  await refresh('GET /api/holds');
}
