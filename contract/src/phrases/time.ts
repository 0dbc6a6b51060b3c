import type { OwnLanguage } from '../languages';

/** As it was written: "at 3" has no half of the day, and none is guessed. */
export interface Time {
  hour: number;
  minute: number;
  half?: 'am' | 'pm';
}

interface Clock {
  /** Matches folded text. */
  pattern: RegExp;
  halves: [morning: string, noon: string, afternoon: string, evening: string];
  write(digits: string, half: string, hour: number): string;
}

const clocks: Record<OwnLanguage, Clock> = {
  en: {
    pattern: /^(?:at)?(?<hour>\d\d?)(?::(?<minute>\d\d))?(?:(?<am>am)|(?<pm>pm)|oclock)?$/,
    halves: [' AM', ' PM', ' PM', ' PM'],
    write: (digits, half) => `at ${digits}${half}`,
  },
  es: {
    pattern:
      /^(?:alas?)?(?<hour>\d\d?)(?::(?<minute>\d\d))?(?:(?<am>am|delamanana)|(?<pm>pm|delatarde)|(?<evening>delanoche))?$/,
    halves: [' a. m.', ' p. m.', ' p. m.', ' p. m.'],
    write: (digits, half, hour) => `${hour === 1 ? 'a la' : 'a las'} ${digits}${half}`,
  },
  'zh-Hans': {
    pattern:
      /^(?:(?<am>上午|早上)|(?<pm>下午)|(?<noon>中午)|(?<evening>晚上))?(?<hour>\d\d?)(?:[:点](?<minute>\d\d)分?|点(?<halfPast>半)?)$/,
    halves: ['上午', '中午', '下午', '晚上'],
    write: (digits, half) => `${half}${digits}`,
  },
  vi: {
    pattern:
      /^(?:(?:vao)?luc)?(?<hour>\d\d?)(?:(?::|gio|h)(?<minute>\d\d)|gio|h)(?:(?<am>sang)|(?<pm>chieu)|(?<noon>trua)|(?<evening>toi))?$/,
    halves: [' sáng', ' trưa', ' chiều', ' tối'],
    write: (digits, half) => `lúc ${digits}${half}`,
  },
  ar: {
    pattern: /^(?:(?:في)?الساعه)?(?<hour>\d\d?)(?::(?<minute>\d\d))?(?:(?<am>صباحا|ص)|(?<pm>مساء|م)|(?<noon>ظهرا))?$/,
    halves: [' صباحًا', ' ظهرًا', ' مساءً', ' مساءً'],
    write: (digits, half) => `الساعة ${digits}${half}`,
  },
};

export function readTime(text: string, language: OwnLanguage): Time | undefined {
  const parts = /^\d+$/.test(text) ? undefined : clocks[language].pattern.exec(text)?.groups;
  if (!parts) return undefined;
  const { am, pm, noon, evening, halfPast } = parts;
  const [hour, minute] = [Number(parts.hour), halfPast ? 30 : Number(parts.minute ?? 0)];
  // Languages disagree on what the hours around midnight are called.
  const [first, last] = am ? [1, 11] : pm ? [1, 12] : noon ? [12, 12] : evening ? [5, 11] : [0, 23];
  if (hour < first || hour > last || minute > 59) return undefined;
  return { hour, minute, half: am ? 'am' : pm || noon || evening ? 'pm' : undefined };
}

export function writeTime({ hour, minute, half }: Time, language: OwnLanguage): string {
  const { halves, write } = clocks[language];
  const named = half ? halves[half === 'am' ? 0 : hour === 12 ? 1 : hour < 7 ? 2 : 3] : '';
  return write(`${hour}:${String(minute).padStart(2, '0')}`, named, hour);
}

/** From HH:MM on a 24-hour clock. */
export function timeOf(timeOfDay: string): Time {
  const [hour = 0, minute = 0] = timeOfDay.split(':').map(Number);
  return hour === 0 ? { hour, minute } : { hour: hour % 12 || 12, minute, half: hour < 12 ? 'am' : 'pm' };
}
