import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { usePagedQuery, useQuery } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { Section, useIsFlush } from '@/ui/Sheet';
import { space } from '@/ui/theme/metrics';
import { AdultDialog } from '../custody/AdultDialog';
import { AdultPicker } from '../custody/AdultPicker';
import { ReportCard } from './ReportCard';

export function ReportsScreen() {
  const { t } = useLingui();
  const [status, setStatus] = useState<'open' | 'closed'>('open');
  const reports = usePagedQuery('GET /api/reports', { query: { status } }, { staleOn: ['reports'] });
  const stopped = useQuery('GET /api/adults', { query: { only: 'stopped' } }).data?.items ?? [];
  const [open, setOpen] = useState<'pick' | { id: string }>();
  const close = () => setOpen(undefined);
  return (
    <Screen
      title={t`Reports`}
      actions={<Button label={t`Find an adult`} variant="text" compact onPress={() => setOpen('pick')} />}
    >
      <Column style={useIsFlush() && { paddingHorizontal: space.l }}>
        <Segmented
          label={t`Reports`}
          options={[
            { value: 'open', label: t`Waiting` },
            { value: 'closed', label: t`Decided` },
          ]}
          value={status}
          onChange={setStatus}
        />
      </Column>
      <Loaded query={{ ...reports, data: reports.items }}>
        {(items) => (
          <>
            {items.length === 0 && (
              <EmptyState
                doodle="sprout"
                title={t`No reports`}
                text={t`Messages, comments and photos that people report arrive here.`}
              />
            )}
            {items.map((report) => (
              <ReportCard key={report.id} report={report} onAuthor={() => setOpen(report.author)} />
            ))}
            {reports.hasMore && (
              <Button label={t`Load more`} variant="tonal" busy={reports.isLoadingMore} onPress={reports.loadMore} />
            )}
          </>
        )}
      </Loaded>
      {stopped.length > 0 && (
        <Section title={t`Stopped from writing`}>
          {stopped.map((adult) => (
            <Row
              key={adult.id}
              start={<AdultAvatar name={adult.name} />}
              title={adult.name}
              detail={adult.identifier}
              onPress={() => setOpen(adult)}
            />
          ))}
        </Section>
      )}
      {open === 'pick' && <AdultPicker title={t`Choose an adult`} onPick={setOpen} onClose={close} />}
      {typeof open === 'object' && <AdultDialog adult={open} onClose={close} />}
    </Screen>
  );
}
