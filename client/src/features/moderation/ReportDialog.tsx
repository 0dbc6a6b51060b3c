import type { ReportKind } from '@classroom/contract/moderation';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { toast } from '@/ui/toast';

export type ReportProps = { kind: ReportKind; targetId: string; onClose: () => void };

export function ReportDialog({ kind, targetId, onClose }: ReportProps) {
  const [id] = useState(newId);
  const form = useForm('POST /api/reports', {
    initial: { id, kind, targetId, reason: '' },
    onDone() {
      onClose();
      toast(t`Reported to the school`);
    },
  });
  return (
    <FormDialog title={t`Report to the school`} action={t`Send report`} form={form} onClose={onClose}>
      <Text variant="detail">{t`The office will see this one item and your name. Its author is not told.`}</Text>
      <TextField label={t`What is wrong? (optional)`} multiline {...form.text('reason')} onSubmitEditing={undefined} />
    </FormDialog>
  );
}
