import { t } from '@lingui/core/macro';

/** Says what is sent where. `host` is the engine's, or null with none. */
export function engineNote(host: string | null): string {
  return host
    ? t`When someone asks for a translation, the text goes to ${host}, with any names written in it. Photos and account details never do.`
    : t`Only common school phrases are translated, on this server, and no text leaves it. Whoever runs the server can add a translation engine for the rest.`;
}
