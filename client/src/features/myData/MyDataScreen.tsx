import type { Device } from '@classroom/contract/devices';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { formatDate, formatDay } from '@/i18n/format';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';
import { Spinner } from '@/ui/Spinner';
import { toastError } from '@/ui/toast';
import { download } from '../exports/download';

function DownloadRow() {
  const { t } = useLingui();
  const [busy, setBusy] = useState(false);

  function start() {
    setBusy(true);
    api('POST /api/me/exports')
      .then(download)
      .catch(toastError)
      .finally(() => setBusy(false));
  }

  return (
    <Row
      icon="download-outline"
      title={t`Download my data`}
      detail={t`Your account, conversations, comments and photos, as a zip. Open index.html inside it.`}
      end={busy ? <Spinner /> : null}
      disabled={busy}
      onPress={start}
    />
  );
}

function DeviceRow({ device, onSignOut }: { device: Device; onSignOut: () => void }) {
  const { t } = useLingui();
  const name = device.name || t`Unknown device`;
  const [since, used] = [formatDate(device.signedInAt), formatDay(device.lastUsedAt)];
  if (device.current) return <Row icon="cellphone" title={name} detail={t`This device`} />;
  return (
    <Row
      icon="cellphone"
      title={name}
      detail={t`Signed in ${since} · Last used: ${used}`}
      actions={
        <Button label={t`Sign out`} aria-label={t`Sign out ${name}`} variant="text" compact onPress={onSignOut} />
      }
    />
  );
}

export function MyDataScreen() {
  const { t } = useLingui();
  const devices = useQuery('GET /api/me/devices', {}, { staleOn: ['access'] });
  const after = (signingOut: Promise<unknown>) => signingOut.then(devices.refresh).catch(toastError);
  return (
    <Screen title={t`My data and devices`} back="/settings">
      <Section>
        <DownloadRow />
      </Section>
      <Loaded query={devices}>
        {({ items }) => (
          <Section title={t`Signed in on`} hint={t`If you don't know a device, sign it out and change your password.`}>
            {items.map((device) => (
              <DeviceRow
                key={device.id}
                device={device}
                onSignOut={() => after(api('DELETE /api/me/devices/:deviceId', { params: { deviceId: device.id } }))}
              />
            ))}
            {items.length > 1 && (
              <Row
                icon="logout"
                danger
                title={t`Sign out all other devices`}
                onPress={() => after(api('DELETE /api/me/devices'))}
              />
            )}
          </Section>
        )}
      </Loaded>
    </Screen>
  );
}
