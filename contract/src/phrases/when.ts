import type { OwnLanguage } from '../languages';
import { fold } from './fold';
import { everyWording, usualWording } from './phrase';

/** A weekday counts from 0 for Sunday, and a month from 1. */
export type When = { inDays: 0 | 1 } | { weekday: number } | { month: number; day: number; weekday?: number };

interface Calendar {
  near: [today: string, tomorrow: string];
  weekdays: string;
  months: string;
  onWeekday(weekday: string): string;
  onDate(month: string, day: number): string;
  onBoth(weekday: string, month: string, day: number): string;
}

const numbered = (word: (month: number) => string): string =>
  Array.from({ length: 12 }, (_, index) => word(index + 1)).join(',');

const englishDate = (month: string, day: number): string =>
  `[${month} ${day}|${day} ${month}|${month} ${day}${['th', 'st', 'nd', 'rd'][day > 10 && day < 20 ? 0 : day % 10] ?? 'th'}]`;

const calendars: Record<OwnLanguage, Calendar> = {
  en: {
    near: ['today', 'tomorrow'],
    weekdays: 'Sunday,Monday,Tuesday,Wednesday,Thursday,Friday,Saturday',
    months: 'January,February,March,April,May,June,July,August,September,October,November,December',
    onWeekday: (weekday) => `[on |this |]${weekday}`,
    onDate: (month, day) => `[on |]${englishDate(month, day)}`,
    onBoth: (weekday, month, day) => `[on |]${weekday}, ${englishDate(month, day)}`,
  },
  es: {
    near: ['hoy', 'mañana'],
    weekdays: 'domingo,lunes,martes,miércoles,jueves,viernes,sábado',
    months: 'enero,febrero,marzo,abril,mayo,junio,julio,agosto,septiembre,octubre,noviembre,diciembre',
    onWeekday: (weekday) => `[el |este |]${weekday}`,
    onDate: (month, day) => `[el |]${day} de ${month}`,
    onBoth: (weekday, month, day) => `[el |]${weekday} ${day} de ${month}`,
  },
  'zh-Hans': {
    near: ['今天', '明天'],
    weekdays: '[日|天],一,二,三,四,五,六',
    months: numbered((month) => `${month}月`),
    onWeekday: (weekday) => `[星期|周|本周|这周|礼拜]${weekday}`,
    onDate: (month, day) => `${month}${day}[日|号]`,
    onBoth: (weekday, month, day) => `${month}${day}[日|号]（[星期|周]${weekday}）`,
  },
  vi: {
    near: ['hôm nay', '[ngày mai|vào ngày mai]'],
    weekdays: 'Chủ nhật,thứ [Hai|2],thứ [Ba|3],thứ [Tư|4],thứ [Năm|5],thứ [Sáu|6],thứ [Bảy|7]',
    months: numbered((month) => `tháng ${month}`),
    onWeekday: (weekday) => `[vào |]${weekday}`,
    onDate: (month, day) => `[vào ngày |ngày |]${day} ${month}`,
    onBoth: (weekday, month, day) => `[vào |]${weekday}, ngày ${day} ${month}`,
  },
  ar: {
    near: ['اليوم', 'غدًا'],
    weekdays: 'الأحد,الاثنين,الثلاثاء,الأربعاء,الخميس,الجمعة,السبت',
    months: 'يناير,فبراير,مارس,أبريل,مايو,يونيو,يوليو,أغسطس,سبتمبر,أكتوبر,نوفمبر,ديسمبر',
    onWeekday: (weekday) => `[يوم |]${weekday}`,
    onDate: (month, day) => `[في |يوم |]${day} ${month}`,
    onBoth: (weekday, month, day) => `[يوم |]${weekday} ${day} ${month}`,
  },
};

function patternOf(when: When, language: OwnLanguage): string {
  const calendar = calendars[language];
  if ('inDays' in when) return calendar.near[when.inDays];
  const weekday = calendar.weekdays.split(',')[when.weekday ?? -1];
  if (!('month' in when)) return calendar.onWeekday(weekday as string);
  const month = calendar.months.split(',')[when.month - 1] as string;
  return weekday ? calendar.onBoth(weekday, month, when.day) : calendar.onDate(month, when.day);
}

export function writeWhen(when: When, language: OwnLanguage): string {
  return usualWording(patternOf(when, language));
}

const weekdays = [0, 1, 2, 3, 4, 5, 6];
const undated: When[] = [{ inDays: 0 }, { inDays: 1 }, ...weekdays.map((weekday) => ({ weekday }))];
const monthLengths = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

function datesOn(day: number): When[] {
  return monthLengths.flatMap((length, index) =>
    day < 1 || day > length ? [] : [undefined, ...weekdays].map((weekday) => ({ month: index + 1, day, weekday })),
  );
}

/** Every spelling of the days that a number may stand for, made when first needed. Day 0 holds those with no date. */
const spellings = new Map<string, Map<string, When>>();

function spellingsOf(day: number, language: OwnLanguage): Map<string, When> {
  const key = `${language} ${day}`;
  const known =
    spellings.get(key) ??
    new Map(
      (day === 0 ? undated : datesOn(day)).flatMap((when) =>
        everyWording(patternOf(when, language)).map((wording) => [fold(wording), when] as const),
      ),
    );
  spellings.set(key, known);
  return known;
}

/** Takes folded text. 5/12 is not read, since it is May in one country and December in the next. */
export function readWhen(text: string, language: OwnLanguage): When | undefined {
  const days = (text.match(/\d+/g) ?? []).map(Number).filter((day) => day <= 31);
  return [0, ...days].map((day) => spellingsOf(day, language).get(text)).find(Boolean);
}
