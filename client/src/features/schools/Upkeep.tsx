import { useLingui } from '@lingui/react/macro';
import { formatDateTime, formatNumber } from '@/i18n/format';
import { useQuery } from '@/sync/useQuery';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';

/** What whoever runs the server should hear about: the last backup, and jobs that gave up. */
export function Upkeep() {
  const { t } = useLingui();
  const { data } = useQuery('GET /api/district/upkeep');
  if (!data) return null;
  const { madeAt, overdue, failure } = data.backup;
  const when = madeAt && formatDateTime(madeAt);
  const advice = t`Ask whoever runs the server to run “classroom doctor”.`;
  return (
    <Section title={t`Server`}>
      <Row
        icon={overdue ? 'alert-circle-outline' : 'database-check-outline'}
        danger={overdue}
        title={overdue ? t`No recent backup` : t`Last backup`}
        detail={[when, overdue && advice].filter(Boolean).join('\n')}
      />
      {failure && (
        <Row
          icon="alert-circle-outline"
          danger
          title={t`A backup failed`}
          detail={`${formatDateTime(failure.at)}\n${failure.reason}`}
        />
      )}
      {data.failedJobs.length === 0 && <Row icon="check-circle-outline" title={t`No failed jobs in the past week`} />}
      {data.failedJobs.map(({ name, count, lastAt }) => {
        const [failures, latest] = [formatNumber(count), formatDateTime(lastAt)];
        return (
          <Row
            key={name}
            icon="alert-circle-outline"
            danger
            title={t`Failed job: ${name}`}
            detail={t`Failures: ${failures}. Latest: ${latest}`}
          />
        );
      })}
    </Section>
  );
}
