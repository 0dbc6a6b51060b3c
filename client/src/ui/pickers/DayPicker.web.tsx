import { useState } from 'react';
import { Dialog } from '../Dialog';
import { MonthGrid } from '../MonthGrid';
import type { PickerProps } from './types';

export function DayPicker({ label, value, onPick, onClose }: PickerProps) {
  const [month, setMonth] = useState(value);
  return (
    <Dialog title={label} flush onClose={onClose}>
      <MonthGrid month={month} onMonth={setMonth} chosen={value} onChoose={onPick} />
    </Dialog>
  );
}
