import { useState } from 'react';
import { formatPlainDay } from '@/i18n/format';
import { Dialog } from '@/ui/Dialog';
import type { FieldProps } from '@/ui/Field';
import { PickedField } from '@/ui/PickedField';
import { MonthGrid } from './MonthGrid';

export function DaySelect({
  value,
  onChange,
  ...field
}: FieldProps & { value: string; onChange: (day: string) => void }) {
  const [month, setMonth] = useState<string>();
  return (
    <>
      <PickedField {...field} shown={formatPlainDay(value)} icon="calendar-outline" onPress={() => setMonth(value)} />
      {month && (
        <Dialog title={field.label} flush onClose={() => setMonth(undefined)}>
          <MonthGrid
            month={month}
            onMonth={setMonth}
            chosen={value}
            onChoose={(day) => {
              setMonth(undefined);
              onChange(day);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
