import { addDays } from '@classroom/contract/days';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { saving } from '@/device/saving';
import { formatNumber, today } from '@/i18n/format';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { DaySelect } from '@/ui/DaySelect';
import { Dialog } from '@/ui/Dialog';
import { Loaded } from '@/ui/Loaded';
import { Pair } from '@/ui/layout';
import { Segmented } from '@/ui/Segmented';
import { Table } from '@/ui/Table';
import { toastError } from '@/ui/toast';
import { nameInClass } from '../joining/matching';

export function ReportDialog({ classId, onClose }: { classId: string; onClose: () => void }) {
  const { t } = useLingui();
  const [period, setPeriod] = useState<'week' | 'month' | 'all' | 'dates'>('week');
  const [dates, setDates] = useState({ from: addDays(today(), -29), to: today() });
  // A day ahead, for a device that is west of its school.
  const since = (from: string) => ({ from, to: addDays(today(), 1) });
  const query = {
    week: since(addDays(today(), -6)),
    month: since(addDays(today(), -29)),
    all: since('2000-01-01'),
    dates,
  }[period];
  const input = { params: { classId }, query };
  const report = useQuery('GET /api/classes/:classId/points/report', input, { keepPrevious: true });

  async function download() {
    const file = await api('GET /api/classes/:classId/points/report.csv', input);
    await saving.saveBytes(`points-${today()}.csv`, await file.arrayBuffer(), 'text/csv');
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
          { value: 'all', label: t`All` },
          { value: 'dates', label: t`Dates` },
        ]}
        value={period}
        onChange={setPeriod}
      />
      {period === 'dates' && (
        <Pair>
          <DaySelect
            label={t`First day`}
            value={dates.from}
            onChange={(from) => setDates(from > dates.to ? { from, to: from } : { ...dates, from })}
          />
          <DaySelect
            label={t`Last day`}
            value={dates.to}
            onChange={(to) => setDates(to < dates.from ? { from: to, to } : { ...dates, to })}
          />
        </Pair>
      )}
      <Loaded query={report}>
        {({ items }) => (
          <Table
            label={t`Class report`}
            rows={items}
            keyOf={({ id }) => id}
            columns={[
              { title: t`Student`, flex: 1.7, cell: (student) => nameInClass(student, items) },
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
