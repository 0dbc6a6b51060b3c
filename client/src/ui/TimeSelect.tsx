import { formatTimeOfDay } from '@/i18n/format';
import type { FieldProps } from './Field';
import { Select } from './Select';

const halfHours = Array.from(
  { length: 48 },
  (_, half) => `${String(Math.floor(half / 2)).padStart(2, '0')}:${half % 2 ? '30' : '00'}`,
);

/** A time of day as HH:MM, picked by the half hour. The list begins near the current choice. */
export function TimeSelect(props: FieldProps & { value: string; onChange: (value: string) => void }) {
  const first = Math.max(0, halfHours.findIndex((time) => time >= props.value) - 4);
  const times = [...halfHours.slice(first), ...halfHours.slice(0, first)];
  return <Select options={times.map((value) => ({ value, label: formatTimeOfDay(value) }))} {...props} />;
}
