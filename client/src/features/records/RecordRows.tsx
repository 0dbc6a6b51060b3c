import { displayName } from '@classroom/contract/studentNames';
import type { StudentRecord } from '@classroom/contract/students';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Row } from '@/ui/Row';
import { Ruled } from '@/ui/Sheet';
import { toastError } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggles';
import { StudentExportDialog } from '../exports/StudentExportDialog';
import { liftHold, placeHold } from './holds';

export function RecordRows({ student }: { student: StudentRecord }) {
  const { t } = useLingui();
  const { role } = useMe();
  const holds = useQuery('GET /api/holds', role === 'district_admin' ? {} : null).data?.items;
  const [exporting, setExporting] = useState(false);
  return (
    <>
      <Ruled>
        <Row icon="download-outline" title={t`Export records`} onPress={() => setExporting(true)} />
        {holds && (
          <SwitchRow
            icon="archive-lock-outline"
            title={t`Records hold`}
            detail={t`Keeps this record when accounts or old years are deleted`}
            value={holds.some(({ id }) => id === student.id)}
            onChange={(held) =>
              (held ? placeHold(student.id) : liftHold(student.id, displayName(student))).catch(toastError)
            }
          />
        )}
      </Ruled>
      {exporting && <StudentExportDialog student={student} onClose={() => setExporting(false)} />}
    </>
  );
}
