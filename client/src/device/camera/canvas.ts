import { ApiError } from '@classroom/contract/errors';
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
  const uri = URL.createObjectURL(blob);
  return { uri, close: () => URL.revokeObjectURL(uri) };
}

/** An image element turns a photo upright by itself, and knows its size before it is decoded. */
export async function shrinkFile(file: File): ReturnType<PickedPhoto['shrink']> {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  try {
    await new Promise((resolve, reject) => {
      image.onload = resolve;
      image.onerror = () => reject(new ApiError('not_a_picture'));
    });
    const { naturalWidth: width, naturalHeight: height } = image;
    if (width * height > limits.photoMegapixels * 1e6)
      throw new ApiError('too_many_pixels', { limit: limits.photoMegapixels });
    return await toJpeg(drawWithin(image, width, height, limits.photoSide));
  } finally {
    URL.revokeObjectURL(image.src);
  }
}
