import { localDayOf } from '@/i18n/format';
import { SystemPicker } from './SystemPicker';
import type { PickerProps } from './types';

export function DayPicker({ value, onPick, ...picker }: PickerProps) {
  // Local noon, since some zones skip midnight when the clocks change.
  const noon = new Date(`${value}T12:00:00`);
  return <SystemPicker {...picker} mode="date" value={noon} onPick={(date) => onPick(localDayOf(date))} />;
}
