import type { ComponentType, Ref } from 'react';

export interface PickedPhoto {
  name: string;
  /**
   * An upright JPEG of at most 2,048 px, or the original of a HEIC that this browser cannot decode.
   * It fails with an `ApiError` that says why the file will not do.
   */
  shrink(): Promise<{ uri: string; close(): void }>;
}

export type CameraFault = 'denied' | 'unavailable';

export class CameraError extends Error {
  constructor(readonly fault: CameraFault) {
    super(`The camera is ${fault}`);
  }
}

export interface ViewfinderHandle {
  /** Nothing until the picture is live. */
  snap(): PickedPhoto | undefined;
  pixels(): { width: number; height: number; data: Uint8ClampedArray } | undefined;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onLive?(): void;
  onFault(fault: CameraFault): void;
}

export interface Camera {
  /** Both answer with nothing when cancelled. */
  pickFromGallery(most: number): Promise<PickedPhoto[]>;
  takePhoto(): Promise<PickedPhoto[]>;
  /** A live picture inside the page. Where there is none, `takePhoto` opens the system's own. */
  Viewfinder?: ComponentType<ViewfinderProps>;
  /** Absent in browsers, which have no way to open their settings. */
  openSettings?(): Promise<void>;
}
