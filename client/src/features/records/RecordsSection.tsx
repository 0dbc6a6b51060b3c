import { displayName } from '@classroom/contract/studentNames';
import { useLingui } from '@lingui/react/macro';
import { formatDate } from '@/i18n/format';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { toastError } from '@/ui/toast';
import { liftHold } from './holds';
import { RetentionRow } from './RetentionRow';

export function RecordsSection() {
  const { t } = useLingui();
  const isDistrict = useMe().role === 'district_admin';
  const holds = useQuery('GET /api/holds', isDistrict ? {} : null).data?.items ?? [];
  return (
    <Section title={t`Records`} hint={t`To export a student's record, open the student under Students.`}>
      <Row icon="history" title={t`Audit log`} detail={t`Who did what, and when`} href="/audit" />
      {isDistrict && <RetentionRow />}
      {holds.map((student) => {
        const [child, date] = [displayName(student), formatDate(student.placedAt)];
        return (
          <Row
            key={student.id}
            icon="archive-lock-outline"
            title={[child, student.sisId].filter(Boolean).join(' · ')}
            detail={t`Records hold since ${date}`}
            actions={
              <Button
                label={t`Lift the hold`}
                variant="text"
                compact
                onPress={() => liftHold(student.id, child).catch(toastError)}
              />
            }
          />
        );
      })}
    </Section>
  );
}
