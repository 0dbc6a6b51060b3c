import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef, useState } from 'react';
import { useBackCloses } from '@/device/back';
import { camera } from '@/device/camera';
import { CameraError, type CameraFault, type PickedPhoto, type ViewfinderHandle } from '@/device/camera/types';
import { keepPhoto } from '@/sync/outbox';
import { Button } from '@/ui/Button';
import { errorMessage } from '@/ui/errorMessage';
import { toastError } from '@/ui/toast';
import { CameraFaultDialog } from './CameraFaultDialog';
import { Darkroom } from './Darkroom';

type Options = {
  /** The most photos in all, and how many there are already. */
  limit: number;
  count: number;
  /** Called for each photo in order, with its id from `keepPhoto`. */
  onPhoto: (id: string) => void;
};

export interface PhotoPicker {
  openCamera(): void;
  openGallery(): void;
  /** Photos are being shrunk. */
  busy: boolean;
  /** Why some of the last pick were left out. */
  error: string | undefined;
  /** Render this: it is the camera and its dialogs. */
  overlays: ReactNode;
}

export function usePhotoPicker({ limit, count, onPhoto }: Options): PhotoPicker {
  const { t } = useLingui();
  const [live, setLive] = useState(false);
  const [fault, setFault] = useState<CameraFault>();
  const [working, setWorking] = useState(0);
  const [error, setError] = useState<string>();
  const room = limit - count - working;
  const { Viewfinder } = camera;
  const tooMany = plural(limit, { one: 'The limit is # photo.', other: 'The limit is # photos.' });

  /** One at a time: an old phone cannot hold twenty decoded photos. */
  async function keep(picked: PickedPhoto[]) {
    const fitting = picked.slice(0, Math.max(0, room));
    const refusals = fitting.length < picked.length ? [tooMany] : [];
    setWorking((now) => now + fitting.length);
    for (const { name, shrink } of fitting) {
      try {
        const { uri, close } = await shrink();
        onPhoto(await keepPhoto(uri).finally(close));
      } catch (failure) {
        refusals.push([name, errorMessage(failure)].filter(Boolean).join(': '));
      }
      setWorking((now) => now - 1);
    }
    setError(refusals.join('\n') || undefined);
  }

  function pick(open: () => Promise<PickedPhoto[]> | undefined) {
    if (room <= 0) return setError(tooMany);
    open()?.then(keep, (failure) => (failure instanceof CameraError ? setFault(failure.fault) : toastError(failure)));
  }

  function onShot(shot: PickedPhoto) {
    if (room <= 1) setLive(false);
    void keep([shot]);
  }

  function onFault(found: CameraFault) {
    setLive(false);
    setFault(found);
  }

  return {
    openCamera: () => pick(() => (Viewfinder ? void setLive(true) : camera.takePhoto())),
    openGallery: () => pick(() => camera.pickFromGallery(room)),
    busy: working > 0,
    error,
    overlays: (
      <>
        {live && <LiveCamera taken={count + working} {...{ onShot, onFault }} onClose={() => setLive(false)} />}
        {fault && (
          <CameraFaultDialog
            fault={fault}
            instead={t`You can still choose photos from the gallery.`}
            onClose={() => setFault(undefined)}
          />
        )}
      </>
    ),
  };
}

type LiveProps = {
  taken: number;
  onShot: (shot: PickedPhoto) => void;
  onFault: (fault: CameraFault) => void;
  onClose: () => void;
};

function LiveCamera({ taken, onShot, onFault, onClose }: LiveProps) {
  const { t } = useLingui();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [ready, setReady] = useState(false);
  useBackCloses(onClose);

  function shoot() {
    const shot = viewfinder.current?.snap();
    if (shot) onShot(shot);
  }

  return (
    <Darkroom
      title={taken === 0 ? t`Camera` : plural(taken, { one: '# photo', other: '# photos' })}
      onClose={onClose}
      actions={<Button label={t`Done`} variant="text" compact onPress={onClose} />}
      footer={<Button label={t`Take photo`} icon="camera-outline" variant="yellow" disabled={!ready} onPress={shoot} />}
    >
      {camera.Viewfinder && <camera.Viewfinder ref={viewfinder} onLive={() => setReady(true)} onFault={onFault} />}
    </Darkroom>
  );
}
