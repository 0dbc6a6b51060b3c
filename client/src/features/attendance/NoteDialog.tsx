import type { NoteKind, NoteReason } from '@classroom/contract/attendance';
import { addDays } from '@classroom/contract/days';
import type { Child } from '@classroom/contract/fields';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { refresh } from '@/sync/useQuery';
import { Chip } from '@/ui/Chip';
import { DaySelect } from '@/ui/DaySelect';
import { Field } from '@/ui/Field';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Inline } from '@/ui/layout';
import { TextField } from '@/ui/TextField';
import { TimeSelect } from '@/ui/TimeSelect';
import { toast } from '@/ui/toast';
import { kindLooks, reasonLabels } from './words';

/** A note written after school is about the next day. */
const SCHOOL_OVER_AT = 16;

type Props = { child: Child; kind: NoteKind; today: string; onClose: () => void };

/** Everything has a default or is optional, so that Send can be the next tap. No time is guessed for them. */
export function NoteDialog({ child, kind, today, onClose }: Props) {
  const { t } = useLingui();
  const [id] = useState(newId);
  const form = useForm('POST /api/attendance-notes', {
    initial: { id, studentId: child.id, kind, day: addDays(today, new Date().getHours() >= SCHOOL_OVER_AT ? 1 : 0) },
    async onDone() {
      toast(t`The school has your note`);
      await refresh('GET /api/attendance-notes');
      onClose();
    },
  });
  const [time, reason] = [form.field('time'), form.field('reason')];
  const timeLabel = kind === 'late' ? t`Arrival time` : t`Pickup time`;

  return (
    <FormDialog
      title={`${child.firstName}: ${t(kindLooks[kind].label)}`}
      action={t`Send`}
      form={form}
      onClose={onClose}
    >
      <DaySelect label={t`Day`} {...form.field('day')} />
      {kind !== 'absent' &&
        (time.value ? (
          <TimeSelect label={timeLabel} {...time} value={time.value} />
        ) : (
          <Chip
            label={timeLabel}
            icon="plus"
            style={{ alignSelf: 'flex-start' }}
            onPress={() => time.onChange(kind === 'late' ? '09:30' : '13:00')}
          />
        ))}
      {kind === 'pickup' && <TextField label={t`Who is coming, if not you`} kind="name" {...form.text('pickupBy')} />}
      <Field label={t`Reason (optional)`}>
        <Inline wrap role="group" aria-label={t`Reason (optional)`}>
          {(Object.keys(reasonLabels) as NoteReason[]).map((each) => (
            <Chip
              key={each}
              label={t(reasonLabels[each])}
              selected={reason.value === each}
              onPress={() => reason.onChange(reason.value === each ? undefined : each)}
            />
          ))}
        </Inline>
      </Field>
    </FormDialog>
  );
}
