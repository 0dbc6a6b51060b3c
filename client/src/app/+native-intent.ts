import { server } from '@/device/server';
import { detourFor } from '@/features/servers/links';

/** The router drops a link's host, so one server's code or one-time token would otherwise be sent to another. */
export function redirectSystemPath({ path }: { path: string }): string | Promise<string> {
  if (!/^https?:/i.test(path)) return path;
  return server.restore().then(
    () => detourFor(path) ?? path,
    () => '/',
  );
}
