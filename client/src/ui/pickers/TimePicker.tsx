import { SystemPicker } from './SystemPicker';
import type { PickerProps } from './types';

const timeOf = (date: Date): string =>
  [date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':');

export function TimePicker({ value, onPick, ...picker }: PickerProps) {
  // A fixed day, because today may lack an hour.
  const time = new Date(`2001-01-15T${value}:00`);
  return <SystemPicker {...picker} mode="time" value={time} onPick={(date) => onPick(timeOf(date))} />;
}
