import { ApiError } from '@classroom/contract/errors';
import { HEIC_HEADER_BYTES, isHeic } from '@classroom/contract/heic';
import { limits } from '@classroom/contract/limits';
import type { PickedPhoto } from './types';

/** Draws a picture no larger than `side`, on white, since JPEG has no transparency. */
export function drawWithin(
  source: CanvasImageSource,
  width: number,
  height: number,
  side: number,
): CanvasRenderingContext2D {
  const scale = Math.min(1, side / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width * scale));
  canvas.height = Math.max(1, Math.round(height * scale));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory for another canvas');
  context.fillStyle = '#fff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return context;
}

export async function toJpeg({ canvas }: CanvasRenderingContext2D): ReturnType<PickedPhoto['shrink']> {
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.85));
  // Safari holds a canvas's memory until it is emptied.
  canvas.width = 0;
  if (!blob) throw new ApiError('not_a_picture');
  return opened(blob);
}

function opened(blob: Blob): Awaited<ReturnType<PickedPhoto['shrink']>> {
  const uri = URL.createObjectURL(blob);
  return { uri, close: () => URL.revokeObjectURL(uri) };
}

/** Most browsers cannot decode HEIC, so it goes as it is and the server converts it. */
async function leaveToServer(file: File): ReturnType<PickedPhoto['shrink']> {
  if (!isHeic(new Uint8Array(await file.slice(0, HEIC_HEADER_BYTES).arrayBuffer())))
    throw new ApiError('not_a_picture');
  if (file.size > limits.photoBytes) throw new ApiError('too_large', { limit: limits.photoBytes });
  return opened(file);
}

/** An image element turns a photo upright by itself, and knows its size before it is decoded. */
export async function shrinkFile(file: File): ReturnType<PickedPhoto['shrink']> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  try {
    const readable = await new Promise<boolean>((resolve) => {
      image.onload = () => resolve(true);
      image.onerror = () => resolve(false);
    });
    if (!readable) return await leaveToServer(file);
    const { naturalWidth: width, naturalHeight: height } = image;
    if (width * height > limits.photoMegapixels * 1e6)
      throw new ApiError('too_many_pixels', { limit: limits.photoMegapixels });
    return await toJpeg(drawWithin(image, width, height, limits.photoSide));
  } finally {
    URL.revokeObjectURL(image.src);
  }
}
