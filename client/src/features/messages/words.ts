import type { Contact, Thread, WorkingHours } from '@classroom/contract/messages';
import { displayName } from '@classroom/contract/studentNames';
import { t } from '@lingui/core/macro';
import { formatTimeOfDay, formatWeekday } from '@/i18n/format';

export function isWithOffice({ kind, desk }: Thread): boolean {
  return kind === 'office' && !desk;
}

/** Who a contact is to the reader: whose parent, or whose teacher. */
export function connectionOf({ children, classNames }: Contact, readerIsParent: boolean): string {
  const names = children.map((child) => (readerIsParent ? child.firstName : displayName(child))).join(', ');
  if (!names) return '';
  return readerIsParent ? `${classNames.join(', ')} · ${names}` : t`Parent of ${names}`;
}

export function describeHours({ days, starts, ends }: WorkingHours): string {
  const sorted = [...days].sort();
  const [first = 0, last = 0] = [sorted[0], sorted.at(-1)];
  const isRun = sorted.length > 2 && last - first === sorted.length - 1;
  const weekdays = isRun ? `${formatWeekday(first)}–${formatWeekday(last)}` : sorted.map(formatWeekday).join(', ');
  return `${weekdays}, ${formatTimeOfDay(starts)}–${formatTimeOfDay(ends)}`;
}
