import { addDays } from '@classroom/contract/days';
import type { StaffMember } from '@classroom/contract/staff';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { today } from '@/i18n/format';
import { DaySelect } from '@/ui/DaySelect';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Pair } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { download } from './download';

function ExportDialog({ member: { id, name }, onClose }: { member: StaffMember; onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('POST /api/staff/:positionId/exports', {
    params: { positionId: id },
    initial: { from: addDays(today(), -90), to: today() },
    onDone: (ready) => download(ready).then(onClose),
  });
  return (
    <FormDialog title={t`Export records`} action={t`Download`} form={form} onClose={onClose}>
      <Text>{t`The conversations, stories, comments and points of ${name}.`}</Text>
      <Pair>
        <DaySelect label={t`First day`} {...form.field('from')} />
        <DaySelect label={t`Last day`} {...form.field('to')} />
      </Pair>
      <Text variant="detail">{t`The audit log notes this export.`}</Text>
    </FormDialog>
  );
}

export function StaffExportRow({ member }: { member: StaffMember }) {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon="download-outline" title={t`Export records`} onPress={() => setOpen(true)} />
      {open && <ExportDialog member={member} onClose={() => setOpen(false)} />}
    </>
  );
}
