import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ownLanguages } from '../languages';
import { phraseGroups } from './book';
import { everyWording } from './phrase';
import { recognizeLanguage } from './recognize';
import { SLOT, slotsOf, writeSentence } from './sentence';
import { timeOf } from './time';
import { translatePhrases } from './translate';

const phrases = phraseGroups.flatMap((group) => group.phrases);
const values = { when: { weekday: 5 }, time: timeOf('15:30'), number: '20' };

test('the book holds at least 150 phrases, each with the same slots in every wording', () => {
  expect(phrases.length).toBeGreaterThanOrEqual(150);
  for (const phrase of phrases) {
    for (const wording of phrase.flatMap(everyWording)) {
      expect([...wording.matchAll(SLOT)].map((found) => found[1]).sort(), wording).toEqual(slotsOf(phrase).sort());
    }
  }
});

test.each(ownLanguages)('every phrase written in %s is read as itself, and as no other', (from) => {
  for (const phrase of phrases) {
    const typed = writeSentence(phrase, values, from);
    for (const to of ownLanguages)
      expect(translatePhrases(typed, from, to), typed).toBe(writeSentence(phrase, values, to));
  }
});

test('days, dates, times and numbers come through unchanged', () => {
  const weekday = fc.integer({ min: 0, max: 6 });
  const when = fc.oneof(
    fc.record({ inDays: fc.constantFrom(0, 1) }),
    fc.record({ weekday }),
    fc.record({
      month: fc.integer({ min: 1, max: 12 }),
      day: fc.integer({ min: 1, max: 29 }),
      weekday: fc.option(weekday, { nil: undefined }),
    }),
  );
  const time = fc.tuple(fc.nat(23), fc.nat(59)).map((parts) => timeOf(parts.join(':')));
  const language = fc.constantFrom(...ownLanguages);
  const slotted = fc.constantFrom(...phrases.filter((phrase) => slotsOf(phrase).length > 0));
  const filling = fc.record({ when, time, number: fc.nat(999).map(String) });
  fc.assert(
    fc.property(slotted, filling, language, language, (phrase, filled, from, to) => {
      expect(translatePhrases(writeSentence(phrase, filled, from), from, to)).toBe(writeSentence(phrase, filled, to));
    }),
    { seed: 5, numRuns: 1500 },
  );
});

test.each([
  ['Field trip Friday', 'en', 'es', 'Excursión el viernes.'],
  ['FIELD TRIP this friday!!!', 'en', 'zh-Hans', '星期五有校外参观活动。'],
  ['No field trip Friday', 'en', 'es', 'No hay excursión el viernes.'],
  ['No, field trip Friday', 'en', 'es', 'No. Excursión el viernes.'],
  ['Nut allergy', 'en', 'es', 'Alergia a los frutos secos.'],
  ['Hay tarea hoy', 'es', 'en', 'There is homework today.'],
  ['Podemos reunirnos mañana', 'es', 'en', 'We can meet tomorrow.'],
  ['cuanto cuesta', 'es', 'en', 'How much does it cost?'],
  ['No 🙏', 'es', 'vi', 'Không. 🙏'],
  ['Ba của cháu sẽ đón cháu hôm nay', 'vi', 'en', "My child's father will pick up today."],
  ['Bà của cháu sẽ đón cháu hôm nay', 'vi', 'en', "My child's grandmother will pick up today."],
  ['We will be back at 8pm', 'en', 'vi', 'Chúng tôi sẽ về lúc 8:00 tối.'],
  ['hola, mi hija esta enferma. gracias 🙏', 'es', 'en', 'Hello. My child is sick. Thank you. 🙏'],
  ['Hay clases mañana?', 'es', 'en', 'Is there school tomorrow?'],
  ['Hay clases mañana', 'es', 'en', 'There is school tomorrow.'],
  ['con toi bi sot', 'vi', 'en', 'My child has a fever.'],
  ['سأتأخر ١٥ دقيقه', 'ar', 'en', 'I will be 15 minutes late.'],
  ['我下午3点半来接孩子', 'zh-Hans', 'es', 'Recogeré a mi hijo(a) a las 3:30 p. m.'],
  [
    'The bus leaves at 1 p.m. Thanks\n\nSee you May 2nd',
    'en',
    'es',
    'El autobús sale a la 1:00 p. m. Gracias.\n\nNos vemos el 2 de mayo.',
  ],
  ['It costs $1.50', 'en', 'vi', 'Chi phí là 1.50 đô la.'],
  ['Gracias. See you tomorrow', 'es', 'ar', 'شكرًا. نراكم غدًا.'],
])('%s', (text, from, to, expected) => {
  expect(translatePhrases(text, from, to)).toBe(expected);
});

test.each([
  ['No picture day tomorrow', 'en'],
  ['Field trip Friday?', 'en'],
  ['Field trip next Friday', 'en'],
  ['Field trip 5/12', 'en'],
  ['Field trip February 30', 'en'],
  ['Field trip Friday. Bring a hat.', 'en'],
  ['The bus leaves at 25:00', 'en'],
  ['The bus will be 5-10 minutes late', 'en'],
  ['It costs $1,000', 'en'],
  ['It costs $.50', 'en'],
  ['It costs $5⁰⁰', 'en'],
  ["Cuesta 1'50", 'es'],
  ['No - field trip Friday', 'en'],
  ['No 🚌 field trip Friday', 'en'],
  ['Hello. No\nfield trip Friday', 'en'],
  ['No… hay clases mañana', 'es'],
  ['لا - توجد دراسة غدا', 'ar'],
  ['No school Friday-May 5', 'en'],
  ['Field trip F̶r̶i̶d̶a̶y̶', 'en'],
  ['Hay clases mañana 🙏?', 'es'],
  ['Hay clases mañana❓', 'es'],
  ['Necesita un intérprete', 'es'],
  ['ba cua chau se don chau hom nay', 'vi'],
  ['Vắng', 'vi'],
  ['a, '.repeat(1666), 'en'],
])('fails rather than guess at %.40s', (text, from) => {
  expect(translatePhrases(text, from, 'es')).toBeUndefined();
});

describe('recognizing a language', () => {
  test.each([
    ['Ana will be late, sorry', 'en'],
    ['Can I pick her up early today? She has an appointment at the clinic.', 'en'],
    ['Thanks', 'en'],
    ['Hola maestra, Leo no va a poder ir mañana porque tiene cita', 'es'],
    ['Cam on co giao nhieu', 'vi'],
    ['谢谢 Ms. Rivera 老师的帮助', 'zh-Hans'],
    ['Omar سيتأخر اليوم قليلا', 'ar'],
  ])('%s', (text, language) => {
    expect(recognizeLanguage(text)).toBe(language);
  });

  test.each([
    'Los Angeles Zoo',
    'No',
    '👍',
    'Sofia Martinez',
    'Leo tiene cita mañana. Thank you so much and have a nice day',
    'Waad ku mahadsan tahay macallin',
    'Mèsi anpil, pitit mwen malad jodi a',
  ])('leaves "%s" open', (text) => {
    expect(recognizeLanguage(text)).toBeUndefined();
  });
});
