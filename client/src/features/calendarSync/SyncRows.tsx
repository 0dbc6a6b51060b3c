import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { deviceCalendar } from '@/device/calendar';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { CopyButton } from '@/ui/CopyButton';
import { Column, Inline } from '@/ui/layout';
import { Section } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { toast, toastError } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggles';
import { inTurn, useMirroredRole } from './DeviceMirror';

/** A phone writes to its own calendar. A browser gets a private address for a calendar to subscribe to. */
export function SyncRows() {
  const { t } = useLingui();
  const { premium, role } = useMe();
  const [mirrored, setMirrored] = useMirroredRole();
  const feed = useQuery('GET /api/calendar-feed', deviceCalendar ? null : {});
  const url = feed.data?.url;

  async function turn(on: boolean) {
    if (on && !premium.active) return router.push('/premium');
    if (!deviceCalendar) return feed.set(await api(on ? 'PUT /api/calendar-feed' : 'DELETE /api/calendar-feed'));
    if (on && !(await deviceCalendar.askAccess())) {
      return toast(t`Allow the calendar in your phone's settings.`, {
        action: { label: t`Open settings`, onPress: Linking.openSettings },
      });
    }
    setMirrored(on ? role : '');
    if (!on) await inTurn(() => deviceCalendar?.remove());
  }

  return (
    <Section>
      <SwitchRow
        icon="calendar-sync-outline"
        title={t`Sync to device calendar`}
        detail={premium.active ? undefined : t`With premium`}
        value={deviceCalendar ? mirrored === role : Boolean(url)}
        onChange={(on) => turn(on).catch(toastError)}
      />
      {url && (
        <Column padded gap="m">
          <TextField
            label={t`Your private calendar address`}
            hint={t`Anyone who has it can see these events. Switching sync off ends it.`}
            readOnly
            selectTextOnFocus
            value={url}
            onChange={() => {}}
          />
          <Inline wrap>
            <Button
              label={t`Add to my calendar`}
              compact
              onPress={() => Linking.openURL(url.replace(/^https?/, 'webcal'))}
            />
            <CopyButton label={t`Copy address`} variant="outlined" compact text={url} />
          </Inline>
        </Column>
      )}
    </Section>
  );
}
