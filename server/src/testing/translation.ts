import { aThread, send } from './content';
import { aClass, aPerson, join } from './people';
import { grantPremium } from './premium';

/** A class with a premium parent who reads `language`, and the thread between the two. */
export async function aReader(server, language = 'es') {
  const room = await aClass(server);
  const reader = await join(await aPerson(server, { role: 'parent' }, language), room);
  await grantPremium(server, reader, 30);
  const threadId = await aThread(room.teacher, reader);
  return { room, reader, threadId, write: async (text) => (await send(room.teacher, threadId, text)).id };
}

/** The translated title and text, or the refusal's code. */
export function translated({ api }, kind, sourceId, to = 'es'): Promise<string> {
  return api('GET /api/translations/:kind/:sourceId', { params: { kind, sourceId }, query: { to } }).then(
    ({ translated: { title, text } }) => [title, text].filter(Boolean).join(' | '),
    (error) => error.code,
  );
}

export function storedFor(server, sourceId) {
  return server.app.db.selectFrom('translations').select('language').where('sourceId', '=', sourceId).execute();
}
