import { addDays } from '@classroom/contract/days';
import { displayName } from '@classroom/contract/studentNames';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { saving } from '@/device/saving';
import { formatNumber, today } from '@/i18n/format';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Loaded } from '@/ui/Loaded';
import { Segmented } from '@/ui/Segmented';
import { Table } from '@/ui/Table';
import { toastError } from '@/ui/toast';

export function ReportDialog({ classId, onClose }: { classId: string; onClose: () => void }) {
  const { t } = useLingui();
  const [period, setPeriod] = useState<'week' | 'month' | 'all'>('week');
  const from = { week: addDays(today(), -6), month: addDays(today(), -29), all: '2000-01-01' }[period];
  // A day ahead, for a device that is west of its school.
  const input = { params: { classId }, query: { from, to: addDays(today(), 1) } };
  const report = useQuery('GET /api/classes/:classId/points/report', input, { keepPrevious: true });

  async function download() {
    const file = await api('GET /api/classes/:classId/points/report.csv', input);
    await saving.saveCsv(`points-${today()}.csv`, await file.arrayBuffer());
  }

  return (
    <Dialog
      title={t`Class report`}
      tall
      onClose={onClose}
      actions={<Button label={t`Export CSV`} icon="download-outline" onPress={() => download().catch(toastError)} />}
    >
      <Segmented
        label={t`Period`}
        options={[
          { value: 'week', label: t`7 days` },
          { value: 'month', label: t`30 days` },
          { value: 'all', label: t`All time` },
        ]}
        value={period}
        onChange={setPeriod}
      />
      <Loaded query={report}>
        {({ items }) => (
          <Table
            label={t`Class report`}
            rows={items}
            keyOf={({ id }) => id}
            columns={[
              { title: t`Student`, flex: 1.7, cell: displayName },
              { title: t`Earned`, cell: ({ earned }) => formatNumber(earned) },
              { title: t`Lost`, cell: ({ lost }) => formatNumber(lost) },
              { title: t`Total`, cell: ({ net }) => formatNumber(net) },
            ]}
          />
        )}
      </Loaded>
    </Dialog>
  );
}
