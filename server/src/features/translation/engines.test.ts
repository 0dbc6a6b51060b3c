import { beforeEach, describe, expect, test } from 'vitest';
import { readConfig } from '../../platform/config';
import { aStory } from '../../testing/content';
import { useService } from '../../testing/outside';
import { aPerson, join } from '../../testing/people';
import { grantPremium } from '../../testing/premium';
import { useServer } from '../../testing/server';
import { aReader, storedFor, translated } from '../../testing/translation';

const TEXT = 'The tadpoles have legs now';
const never = new Promise(() => {});

/** `hold` delays the answer, and `fault` replaces it. */
let engine: { asked: object[]; hold?: Promise<unknown>; fault?: object };
beforeEach(() => {
  engine = { asked: [] };
});

async function answering(asked, answer) {
  engine.asked.push(asked);
  await engine.hold;
  return engine.fault ?? { status: 200, json: answer };
}

const codes = ['en', 'es', 'zh-Hans', 'zh-Hant', 'pt-BR', 'uk'];
const libre = useService(({ path, body }) => {
  if (path === '/languages') return { status: 200, json: codes.map((code) => ({ code, name: code, targets: codes })) };
  const asked = JSON.parse(body);
  if (path !== '/translate' || asked.format !== 'text') return { status: 400, json: { error: 'Invalid request' } };
  if (asked.api_key !== 'secret') return { status: 403, json: { error: 'Invalid API key' } };
  if (![asked.source, asked.target].every((code) => codes.includes(code)))
    return { status: 400, json: { error: 'not supported' } };
  return answering(asked, { translatedText: `${asked.source}>${asked.target} ${asked.q}` });
});

const completion = (content, finish_reason = 'stop') => ({
  choices: [{ index: 0, finish_reason, message: { role: 'assistant', content, reasoning_content: 'Let me think' } }],
});
const chat = useService(({ path, headers, body }) => {
  const asked = JSON.parse(body);
  if (headers.authorization !== 'Bearer secret')
    return { status: 401, json: { error: { code: 401, type: 'authentication_error' } } };
  if (path !== '/v1/chat/completions' || asked.model !== 'small')
    return { status: 404, json: { error: { code: null, type: 'not_found_error' } } };
  return answering(asked, completion(`en>es ${asked.messages.at(-1).content}\n`));
});

describe.each([
  {
    kind: 'libretranslate',
    settings: () => ({ TRANSLATE_URL: `${libre.url}/` }),
    offers: 'pt-BR',
    faults: [
      { status: 400, json: { error: 'Invalid request: request exceeds text limit' } },
      { status: 403, json: { error: 'Too many request limits violations' } },
      { status: 429, json: { error: 'Slowdown' } },
      { status: 500 },
      { status: 200 },
      { status: 200, json: { translatedText: TEXT } },
    ],
  },
  {
    kind: 'openai',
    settings: () => ({ TRANSLATE_URL: `${chat.url}/v1`, TRANSLATE_MODEL: 'small', TRANSLATE_LANGUAGES: 'es, so' }),
    offers: 'so',
    faults: [
      { status: 503, json: { error: { code: 503, message: 'Loading model', type: 'unavailable_error' } } },
      { status: 400, json: { error: { code: 400, type: 'exceed_context_size_error' } } },
      { status: 200, json: completion('Los renacuajos', 'length') },
      { status: 200, json: completion(' ') },
      { status: 200, json: completion(null) },
      { status: 200, json: { choices: [] } },
    ],
  },
])('$kind', ({ kind, settings, offers, faults }) => {
  const server = useServer(() => ({
    TRANSLATE_ENGINE: kind,
    TRANSLATE_KEY: 'secret',
    TRANSLATE_TIMEOUT: '4',
    ...settings(),
  }));

  test('offers its languages beside the five, and says where texts go', async () => {
    const { items, hasEngine } = await server.anonymous('GET /api/languages');
    expect([hasEngine, items.map(({ tag }) => tag)]).toEqual([true, expect.arrayContaining(['vi', 'ar', offers])]);
    const { room, reader, write } = await aReader(server, offers);
    expect(await translated(reader, 'message', await write('Thank you'), offers)).toContain('Thank you');
    const admin = await aPerson(server, { role: 'district_admin', districtId: room.districtId });
    expect(await admin.api('GET /api/district/translation-engine')).toEqual({
      host: new URL(settings().TRANSLATE_URL).host,
    });
  });

  test('is asked once, however many read at once, and is sent the text and no name', async () => {
    const { room, reader } = await aReader(server);
    const readers = [reader];
    for (let count = 0; count < 7; count++) readers.push(await join(await aPerson(server), room));
    for (const one of readers) await grantPremium(server, one);
    const { id } = await aStory(room, { text: TEXT });
    engine.hold = new Promise((resolve) => setTimeout(resolve, 300));
    const all = await Promise.all(readers.map((one) => translated(one, 'story', id)));
    expect([...all, await translated(reader, 'story', id)]).toEqual(Array(9).fill(`en>es ${TEXT}`));
    expect(engine.asked).toHaveLength(1);
    expect(JSON.stringify(engine.asked)).not.toMatch(new RegExp(`${room.teacher.name}|${reader.name}|${id}`));
  });

  test('is not asked for a phrase of the dictionary, nor for a reader without premium', async () => {
    const { room, reader, write } = await aReader(server);
    expect(await translated(reader, 'message', await write('Field trip Friday'))).toBe('Excursión el viernes.');
    expect(await translated(room.parent, 'story', (await aStory(room, { text: TEXT })).id)).toBe('premium_required');
    expect(engine.asked).toEqual([]);
  });

  test('no failure is kept, and silence is a failure', async () => {
    const { reader, write } = await aReader(server);
    const id = await write(TEXT);
    for (const trouble of [...faults.map((fault) => ({ fault })), { hold: never }]) {
      engine = { asked: [], ...trouble };
      expect([await translated(reader, 'message', id), engine.asked.length], JSON.stringify(trouble)).toEqual([
        'translation_unavailable',
        1,
      ]);
    }
    engine = { asked: [] };
    expect(await translated(reader, 'message', id)).toBe(`en>es ${TEXT}`);
  });

  test('a message that is unsent while the engine works is neither shown nor stored', async () => {
    const { room, reader, write } = await aReader(server);
    const id = await write(TEXT);
    let release = () => {};
    engine.hold = new Promise((resolve) => {
      release = resolve;
    });
    const reading = translated(reader, 'message', id);
    await expect.poll(() => engine.asked, { timeout: 20_000 }).toHaveLength(1);
    await room.teacher.api('DELETE /api/messages/:messageId', { params: { messageId: id } });
    release();
    expect([await reading, await storedFor(server, id)]).toEqual(['not_found', []]);
  });

  if (kind === 'openai') {
    test('the languages are named in words, apart from what the family wrote', async () => {
      const { reader, write } = await aReader(server);
      await translated(reader, 'message', await write(TEXT));
      expect(engine.asked[0].messages).toEqual([
        { role: 'system', content: expect.stringContaining('from English into Spanish') },
        { role: 'user', content: TEXT },
      ]);
    });
  }
});

test.each([
  [{ TRANSLATE_URL: 'http://localhost:5000' }, /TRANSLATE_ENGINE must be/],
  [{ TRANSLATE_ENGINE: 'LibreTranslate', TRANSLATE_URL: 'localhost:5000' }, /TRANSLATE_URL must be/],
  [{ TRANSLATE_ENGINE: 'openai', TRANSLATE_URL: 'http://localhost/v1' }, /TRANSLATE_MODEL/],
  [
    {
      TRANSLATE_ENGINE: 'openai',
      TRANSLATE_URL: 'http://localhost/v1',
      TRANSLATE_MODEL: 'm',
      TRANSLATE_LANGUAGES: 'Spanish',
    },
    /not "Spanish"/,
  ],
  [
    { TRANSLATE_ENGINE: 'libretranslate', TRANSLATE_URL: 'http://localhost', TRANSLATE_TIMEOUT: 'soon' },
    /TRANSLATE_TIMEOUT/,
  ],
])('the settings %o are refused', (settings, sentence) => {
  expect(() => readConfig(settings)).toThrow(sentence);
});
