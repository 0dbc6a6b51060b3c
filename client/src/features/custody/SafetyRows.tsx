import type { StudentRecord } from '@classroom/contract/students';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useQuery } from '@/sync/useQuery';
import { Row } from '@/ui/Row';
import { Ruled } from '@/ui/Sheet';
import { OfficeConsent } from '../photoConsent/OfficeConsent';
import { AdultDialog } from './AdultDialog';
import { AdultPicker } from './AdultPicker';
import { CustodyDialog } from './CustodyDialog';

/** A student record's rows for custody and photo consent. */
export function SafetyRows({ student }: { student: StudentRecord }) {
  const studentId = student.id;
  const barred = useQuery('GET /api/students/:studentId/restrictions', { params: { studentId } }).data?.items ?? [];
  const [open, setOpen] = useState<'custody' | 'pick' | { id: string }>();
  const onClose = () => setOpen(undefined);
  return (
    <>
      <Ruled>
        <OfficeConsent studentId={studentId} />
        <Row
          icon="shield-account-outline"
          danger={barred.length > 0}
          title={t`Custody restrictions`}
          detail={barred.map(({ name }) => name).join(', ')}
          onPress={() => setOpen('custody')}
        />
        <Row icon="eye-outline" title={t`What can this adult see?`} onPress={() => setOpen('pick')} />
      </Ruled>
      {open === 'custody' && <CustodyDialog {...{ student, onClose }} />}
      {open === 'pick' && <AdultPicker title={t`Choose an adult`} {...{ studentId, onClose }} onPick={setOpen} />}
      {typeof open === 'object' && <AdultDialog adult={open} onClose={onClose} />}
    </>
  );
}
