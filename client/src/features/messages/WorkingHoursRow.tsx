import type { WorkingHours } from '@classroom/contract/messages';
import { useLingui } from '@lingui/react/macro';
import { formatWeekday } from '@/i18n/format';
import { updateCached, useQuery } from '@/sync/useQuery';
import { Chip } from '@/ui/Chip';
import { DialogRow } from '@/ui/DialogRow';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Inline } from '@/ui/layout';
import { TimeSelect } from '@/ui/TimeSelect';
import { space } from '@/ui/theme/metrics';
import { CheckboxRow } from '@/ui/toggles';
import { describeHours } from './words';

const schoolDay: WorkingHours = { days: [1, 2, 3, 4, 5], starts: '08:00', ends: '16:00' };

export function WorkingHoursRow() {
  const { t } = useLingui();
  const hours = useQuery('GET /api/me/working-hours').data?.hours;
  return (
    <DialogRow
      icon="clock-outline"
      title={t`Working hours`}
      detail={hours ? describeHours(hours) : t`Not set`}
      dialog={HoursDialog}
    />
  );
}

function HoursDialog({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('PUT /api/me/working-hours', {
    initial: { hours: useQuery('GET /api/me/working-hours').data?.hours ?? schoolDay },
    prepare: ({ hours }) => ({ hours: hours?.days.length ? hours : null }),
    onDone(saved) {
      updateCached('GET /api/me/working-hours', () => saved);
      onClose();
    },
  });
  const { value: hours, onChange, error } = form.field('hours');
  return (
    <FormDialog title={t`Working hours`} action={t`Save`} form={form} onClose={onClose}>
      <CheckboxRow
        title={t`Show families when I answer`}
        detail={t`They see it before they send. Their messages still arrive.`}
        value={hours !== null}
        onChange={(shown) => onChange(shown ? schoolDay : null)}
        style={{ marginHorizontal: -space.l }}
      />
      {hours && (
        <>
          <Inline wrap role="group" aria-label={t`Days`}>
            {[1, 2, 3, 4, 5, 6, 0].map((day) => (
              <Chip
                key={day}
                label={formatWeekday(day)}
                selected={hours.days.includes(day)}
                onPress={() =>
                  onChange({
                    ...hours,
                    days: hours.days.includes(day) ? hours.days.filter((each) => each !== day) : [...hours.days, day],
                  })
                }
              />
            ))}
          </Inline>
          <TimeSelect label={t`From`} value={hours.starts} onChange={(starts) => onChange({ ...hours, starts })} />
          <TimeSelect
            label={t`Until`}
            hint={t`In your school's time zone.`}
            error={error}
            value={hours.ends}
            onChange={(ends) => onChange({ ...hours, ends })}
          />
        </>
      )}
    </FormDialog>
  );
}
