import { drawWithin } from '../camera/canvas';
import type { ViewfinderHandle } from '../camera/types';
import type { Scanner } from './types';

const PHOTO_SIDE = 1_200;

async function decode(pixels: ReturnType<ViewfinderHandle['pixels']>): Promise<string | undefined> {
  const { decodeQR } = await import('qr/decode.js');
  try {
    return pixels && decodeQR(pixels);
  } catch {
    // That is how it says that it found no code.
    return undefined;
  }
}

export const scanner: Scanner = {
  readFrame: (viewfinder) => decode(viewfinder.pixels()),
  async readPhoto(uri) {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const drawn = drawWithin(image, image.naturalWidth, image.naturalHeight, PHOTO_SIDE);
    return decode(drawn.getImageData(0, 0, drawn.canvas.width, drawn.canvas.height));
  },
};
