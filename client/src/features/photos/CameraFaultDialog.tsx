import { useLingui } from '@lingui/react/macro';
import { camera } from '@/device/camera';
import type { CameraFault } from '@/device/camera/types';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';

type Props = { fault: CameraFault /** What still works. */; instead: string; onClose: () => void };

export function CameraFaultDialog({ fault, instead, onClose }: Props) {
  const { t } = useLingui();
  const denied = fault === 'denied';
  return (
    <Dialog
      title={denied ? t`The camera is blocked` : t`No camera could be opened`}
      onClose={onClose}
      actions={denied && camera.openSettings && <Button label={t`Open settings`} onPress={camera.openSettings} />}
    >
      {denied && (
        <Text>
          {camera.openSettings
            ? t`Allow the camera for this app in your phone's settings.`
            : t`Allow the camera for this site: tap the icon beside the address, at the top of your browser.`}
        </Text>
      )}
      <Text color="onSurfaceVariant">{instead}</Text>
    </Dialog>
  );
}
