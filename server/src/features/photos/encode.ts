import { ApiError } from '@classroom/contract/errors';
import { isHeic } from '@classroom/contract/heic';
import { limits } from '@classroom/contract/limits';
import { type PhotoSize, photoSizes } from '@classroom/contract/photoSizes';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { decodeHeic } from './heic';

const MOST_PIXELS = limits.photoMegapixels * 1_000_000;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

/** Encoding shares Node's four worker threads with files and password hashing, and must leave them some. */
const inTurn = pLimit(2);

export interface EncodedPhoto {
  width: number;
  height: number;
  placeholder: string;
  files: Record<PhotoSize, Buffer>;
}

function within(image: Sharp, side: number): Sharp {
  return image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
}

const tooManyPixels = (): ApiError => new ApiError('too_many_pixels', { limit: limits.photoMegapixels });

async function openUpright(upload: Buffer): Promise<Sharp> {
  if (isHeic(upload)) {
    const { data, width, height } = await decodeHeic(upload, MOST_PIXELS);
    if (!data) throw tooManyPixels();
    return sharp(data, { raw: { width, height, channels: 4 } });
  }
  // Reads the header alone, so the pixel limit can wait for the check below, which names it.
  const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
  if (!PHOTO_FORMATS.includes(format)) throw new ApiError('not_a_picture');
  if (width * height > MOST_PIXELS) throw tooManyPixels();
  // Phones write JPEGs that draw warnings.
  return sharp(upload, { limitInputPixels: MOST_PIXELS, autoOrient: true, failOn: 'error' });
}

async function encode(upload: Buffer): Promise<EncodedPhoto> {
  // Going through bare pixels leaves location and every other tag behind.
  const { data, info } = await within(await openUpright(upload), photoSizes.full)
    .flatten({ background: '#fff' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = (): Sharp => sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  const jpeg = (size: PhotoSize): Promise<Buffer> =>
    within(pixels(), photoSizes[size]).jpeg({ quality: 80 }).toBuffer();

  const files = { small: await jpeg('small'), medium: await jpeg('medium'), full: await jpeg('full') };
  const { r, g, b } = (await sharp(files.small).stats()).dominant;
  return { width: info.width, height: info.height, placeholder: `#${Buffer.from([r, g, b]).toString('hex')}`, files };
}

/** Upright JPEGs in every stored size, whatever came in. */
export function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  return inTurn(() => encode(upload)).catch((error: unknown) => {
    throw error instanceof ApiError ? error : new ApiError('not_a_picture');
  });
}
