const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

function dayOf(year: number, month: number, day: number): string[] {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? [date.toISOString().slice(0, 10)] : [];
}

/** The days that a date can mean, as YYYY-MM-DD: none, one, or two for the likes of 01/02/2027. */
export function readingsOf(typed: string): string[] {
  const text = typed.toLowerCase().replace(/[t ]\d{1,2}:\d\d.*$/, '');
  if (/^\d{5}(\.\d+)?$/.test(text))
    return [new Date(SPREADSHEET_EPOCH + Number(text) * 86_400_000).toISOString().slice(0, 10)];

  const numbers = (/^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? []).map(Number);
  const [first = 0, second = 0, third = 0] = numbers;
  const month = MONTHS.findIndex((name) => text.includes(name)) + 1;
  if (numbers.length !== (month ? 2 : 3)) return [];
  if (month) return first > 31 ? dayOf(first, month, second) : dayOf(second, month, first);
  if (first > 31) return dayOf(first, second, third);
  // Dots are written only where the day comes first.
  return [...dayOf(third, second, first), ...(text.includes('.') ? [] : dayOf(third, first, second))];
}

export type Ending = 'current' | 'ended' | 'bad_date' | 'ambiguous_date';

/** An end date is exclusive. One that can be read two ways is a problem only if the two disagree. */
export function endingOf(endDate: string, asOf: string): Ending {
  if (!endDate) return 'current';
  const verdicts = new Set(readingsOf(endDate).map((day): Ending => (day <= asOf ? 'ended' : 'current')));
  return verdicts.size > 1 ? 'ambiguous_date' : ([...verdicts][0] ?? 'bad_date');
}
