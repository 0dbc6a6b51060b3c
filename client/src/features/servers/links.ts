import { server } from '@/device/server';

export interface ServerLink {
  origin: string;
  host: string;
  /** With its query. */
  path: string;
}

/** Plain ASCII with no user name, so that the host on screen cannot pass for another. */
const WEB_LINK = /^https?:\/\/[a-z0-9.-]+(:\d+)?([/?#]\S*)?$/i;

export function parseLink(text: string): ServerLink | undefined {
  if (!WEB_LINK.test(text.trim())) return undefined;
  try {
    const { origin, host, pathname, search } = new URL(text.trim());
    return { origin, host, path: pathname + search };
  } catch {
    return undefined;
  }
}

/** The screen that asks first, if this is a link to a server that the app is not using. */
export function detourFor(text: string): string | undefined {
  const link = text.trim();
  if (!server.choose || !/^https?:/i.test(link) || parseLink(link)?.origin === server.url()) return undefined;
  return `/server?link=${encodeURIComponent(link)}`;
}
