import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { camera } from '@/device/camera';
import { CameraError, type CameraFault, type ViewfinderHandle } from '@/device/camera/types';
import { scanner } from '@/device/scanner';
import { toast, toastError } from '@/ui/toast';
import { CameraFaultDialog } from '../photos/CameraFaultDialog';
import { Darkroom } from '../photos/Darkroom';

const FRAME_MS = 250;

/** Scans live where the page can, and otherwise reads a photo of the code. */
export function useQrScanner(onText: (text: string) => void): { scan: () => void; overlays: ReactNode } {
  const { t } = useLingui();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [live, setLive] = useState(false);
  const [fault, setFault] = useState<CameraFault>();
  const found = useEffectEvent(onText);

  useEffect(() => {
    if (!live) return;
    let looking = true;
    const timer = setInterval(async () => {
      const text = viewfinder.current && (await scanner.readFrame?.(viewfinder.current).catch(() => undefined));
      if (!text || !looking) return;
      looking = false;
      setLive(false);
      found(text);
    }, FRAME_MS);
    return () => {
      looking = false;
      clearInterval(timer);
    };
  }, [live]);

  async function readPhoto() {
    const photo = await (await camera.takePhoto())[0]?.shrink();
    if (!photo) return;
    const text = await scanner.readPhoto(photo.uri).finally(photo.close);
    if (text) onText(text);
    else toast(t`No code was found in that photo. Move closer, or type the code.`, { failed: true });
  }

  function onFault(reason: CameraFault) {
    setLive(false);
    setFault(reason);
  }

  return {
    scan: () =>
      camera.Viewfinder
        ? setLive(true)
        : readPhoto().catch((error) => (error instanceof CameraError ? onFault(error.fault) : toastError(error))),
    overlays: (
      <>
        {live && camera.Viewfinder && (
          <Darkroom title={t`Point the camera at the QR code`} onClose={() => setLive(false)}>
            <camera.Viewfinder ref={viewfinder} onFault={onFault} />
          </Darkroom>
        )}
        {fault && (
          <CameraFaultDialog
            fault={fault}
            instead={t`You can still type the code.`}
            onClose={() => setFault(undefined)}
          />
        )}
      </>
    ),
  };
}
