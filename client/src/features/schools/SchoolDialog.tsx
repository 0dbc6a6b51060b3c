import type { School } from '@classroom/contract/schools';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { refresh, useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { FormDialog } from '@/ui/form/FormDialog';
import { type Form, useForm } from '@/ui/form/useForm';
import { Select } from '@/ui/Select';
import { TextField } from '@/ui/TextField';
import { timeZoneOptions } from '../setup/timeZones';
import { InviteDialog } from '../staff/InviteDialog';

type Details = Pick<School, 'name' | 'timeZone'>;

function Fields({ form }: { form: Pick<Form<Details>, 'text' | 'field' | 'values'> }) {
  const { t } = useLingui();
  const zones = useQuery('GET /api/time-zones').data?.items ?? [];
  return (
    <>
      <TextField label={t`School name`} kind="name" autoFocus {...form.text('name')} />
      <Select label={t`Time zone`} options={timeZoneOptions(zones, form.values.timeZone)} {...form.field('timeZone')} />
    </>
  );
}

export function NewSchoolDialog({ timeZone, onClose }: { timeZone: string; onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('POST /api/schools', {
    initial: { id: newId(), name: '', timeZone },
    onDone: () => refresh('GET /api/schools').then(onClose),
  });
  return (
    <FormDialog title={t`New school`} action={t`Create school`} form={form} onClose={onClose}>
      <Fields form={form} />
    </FormDialog>
  );
}

export function SchoolDialog({
  school: { id: schoolId, name, timeZone },
  onClose,
}: {
  school: School;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const [inviting, setInviting] = useState(false);
  const form = useForm('PUT /api/schools/:schoolId', {
    params: { schoolId },
    initial: { name, timeZone },
    onDone: () => refresh('GET /api/schools').then(onClose),
  });
  if (inviting)
    return (
      <InviteDialog
        grantable={[{ role: 'principal', schoolId, schoolName: name }]}
        onInvited={() => {}}
        onClose={onClose}
      />
    );
  return (
    <FormDialog title={name} action={t`Save`} form={form} onClose={onClose}>
      <Fields form={form} />
      <Button
        label={t`Invite a principal`}
        icon="account-plus-outline"
        variant="tonal"
        onPress={() => setInviting(true)}
      />
    </FormDialog>
  );
}
