import { formatPlainDay } from '@/i18n/format';
import type { FieldProps } from './Field';
import { PickedField } from './PickedField';
import { DayPicker } from './pickers/DayPicker';
import { usePicker } from './pickers/usePicker';

type Props = FieldProps & { value: string; onChange: (day: string) => void };

/** A day as YYYY-MM-DD. */
export function DaySelect({ value, onChange, ...field }: Props) {
  const [open, picker] = usePicker(field.label, value, onChange);
  return (
    <>
      <PickedField {...field} shown={formatPlainDay(value)} icon="calendar-outline" onPress={open} />
      {picker && <DayPicker {...picker} />}
    </>
  );
}
