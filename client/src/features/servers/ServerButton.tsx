import { useLingui } from '@lingui/react/macro';
import { server } from '@/device/server';
import { Button } from '@/ui/Button';

/** Says where a password is about to go. A browser's address bar does that already. */
export function ServerButton() {
  const { t } = useLingui();
  if (!server.choose) return null;
  const host = server.url().replace(/^.*\/\//, '');
  return <Button label={t`Not ${host}? Change school`} variant="text" href="/server" />;
}
