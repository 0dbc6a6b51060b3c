import { limits } from '@classroom/contract/limits';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { drawWithin, shrinkFile, toJpeg } from './canvas';
import type { Camera, PickedPhoto, ViewfinderProps } from './types';

const SCAN_SIDE = 720;

function chooseFiles(attributes: { multiple?: boolean; capture?: string }): Promise<PickedPhoto[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    // Some systems do not count HEIC among images. Naming it for the camera would bring up a file picker instead.
    accept: attributes.capture ? 'image/*' : 'image/*,.heic,.heif',
    multiple: attributes.multiple,
  });
  if (attributes.capture) input.setAttribute('capture', attributes.capture);
  return new Promise((resolve) => {
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], (file) => ({ name: file.name, shrink: () => shrinkFile(file) })));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function Viewfinder({ ref, onLive, onFault }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent((error: Error) => onFault(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'));

  useEffect(() => {
    const size = { ideal: limits.photoSide };
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: size, height: size, resizeMode: 'none' } as MediaTrackConstraints,
    });
    const shown = opening.then((stream) => {
      if (video.current) video.current.srcObject = stream;
      return stream.getTracks();
    }, fail);
    return () => void shown.then((tracks) => tracks?.map((track) => track.stop()));
  }, []);

  const frame = (side: number) => {
    const { current } = video;
    return current?.videoWidth ? drawWithin(current, current.videoWidth, current.videoHeight, side) : undefined;
  };
  useImperativeHandle(ref, () => ({
    snap() {
      const shot = frame(limits.photoSide);
      return shot && { name: '', shrink: () => toJpeg(shot) };
    },
    pixels() {
      const shot = frame(SCAN_SIDE);
      return shot?.getImageData(0, 0, shot.canvas.width, shot.canvas.height);
    },
  }));

  const style = { width: '100%', height: '100%', objectFit: 'contain', position: 'absolute' } as const;
  return <video ref={video} autoPlay muted playsInline onPlaying={onLive} style={style} />;
}

export const camera: Camera = {
  pickFromGallery: (most) => chooseFiles({ multiple: most > 1 }),
  takePhoto: () => chooseFiles({ capture: 'environment' }),
  // Browsers withhold the live camera from a page that is not secure.
  Viewfinder: navigator.mediaDevices ? Viewfinder : undefined,
};
