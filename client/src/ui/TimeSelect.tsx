import { formatTimeOfDay } from '@/i18n/format';
import type { FieldProps } from './Field';
import { PickedField } from './PickedField';
import { TimePicker } from './pickers/TimePicker';
import { usePicker } from './pickers/usePicker';

type Props = FieldProps & { value: string; onChange: (time: string) => void };

/** A time of day as HH:MM. */
export function TimeSelect({ value, onChange, ...field }: Props) {
  const [open, picker] = usePicker(field.label, value, onChange);
  return (
    <>
      <PickedField {...field} shown={formatTimeOfDay(value)} icon="clock-outline" onPress={open} />
      {picker && <TimePicker {...picker} />}
    </>
  );
}
