import { ApiError } from '@classroom/contract/errors';
import { isHeic } from '@classroom/contract/heic';
import { limits } from '@classroom/contract/limits';
import { type PhotoSize, photoSizes } from '@classroom/contract/photoSizes';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { decodeHeic } from './heic';

const MOST_PIXELS = limits.photoMegapixels * 1_000_000;
const MOST_HELD_BYTES = MOST_PIXELS * 4;
const HEAVY_BYTES = 100_000_000;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

/** Encoding shares Node's four worker threads with files and password hashing, and must leave them some. */
const inTurn = pLimit(2);
const oneAtATime = pLimit(1);

// Each photo is read once, and the cache would keep its decoder's memory.
sharp.cache(false);

export interface EncodedPhoto {
  width: number;
  height: number;
  placeholder: string;
  files: Record<PhotoSize, Buffer>;
}

function within(image: Sharp, side: number): Sharp {
  return image.resize(side, side, { fit: 'inside', withoutEnlargement: true });
}

const tooManyPixels = (pixels: number): ApiError =>
  new ApiError('too_many_pixels', { limit: Math.floor(pixels / 1_000_000) });

/** What a decoder holds for each pixel. Nothing, for the usual JPEG or PNG, which is shrunk line by line. */
function bytesHeldPerPixel({ format, isProgressive, channels, depth, chromaSubsampling }: Metadata): number {
  if (!isProgressive && (format === 'jpeg' || format === 'png')) return 0;
  if (format === 'jpeg') return chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
  return 4 * (depth === 'uchar' ? 1 : depth === 'ushort' ? 2 : 4);
}

/** Reads the header alone. Refuses what is past the limits, and answers whether the rest takes much memory. */
async function isHeavy(upload: Buffer): Promise<boolean> {
  if (isHeic(upload)) return true;
  const header = await sharp(upload, { limitInputPixels: false }).metadata();
  if (!PHOTO_FORMATS.includes(header.format)) throw new ApiError('not_a_picture');
  const [pixels, bytesEach] = [header.width * header.height, bytesHeldPerPixel(header)];
  const most = Math.min(MOST_PIXELS, MOST_HELD_BYTES / bytesEach);
  if (pixels > most) throw tooManyPixels(most);
  return pixels * bytesEach > HEAVY_BYTES;
}

async function openUpright(upload: Buffer): Promise<Sharp> {
  // Phones write JPEGs that draw warnings.
  if (!isHeic(upload)) return sharp(upload, { limitInputPixels: MOST_PIXELS, autoOrient: true, failOn: 'error' });
  const { data, width, height } = await decodeHeic(upload, MOST_PIXELS);
  if (!data) throw tooManyPixels(MOST_PIXELS);
  return sharp(data, { raw: { width, height, channels: 4 } });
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
  const encoding = (): Promise<EncodedPhoto> => inTurn(() => encode(upload));
  return isHeavy(upload)
    .then((heavy) => (heavy ? oneAtATime(encoding) : encoding()))
    .catch((error: unknown) => {
      throw error instanceof ApiError ? error : new ApiError('not_a_picture');
    });
}
