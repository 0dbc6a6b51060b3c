import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { crc32, createDeflate } from 'node:zlib';
import { strFromU8, unzipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';
import { ZipFile } from 'yazl';
import { zipOf } from '../../server/src/testing/rosters';

export const MEGABYTE = 1024 * 1024;

export function repeated(fill: string | number, bytes: number): Readable {
  const block = Buffer.alloc(MEGABYTE, fill);
  function* blocks() {
    for (let left = bytes; left > 0; left -= MEGABYTE) yield block.subarray(0, left);
  }
  return Readable.from(blocks());
}

function pngChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A blank square. `costly` makes it interlaced at eight bytes a pixel, which a decoder must hold whole. */
export async function aBlankPng(side: number, costly = false): Promise<Buffer> {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, ...(costly ? [16, 6, 0, 0, 1] : [1, 0, 0, 0, 0])]);
  header.writeUInt32BE(side);
  header.writeUInt32BE(side, 4);
  // Each line starts with a byte of its own, and the seven passes of interlacing have 15 lines for every 8.
  const bytes = costly ? side * side * 8 + (side * 15) / 8 : side * (side / 8 + 1);
  const pixels = await buffer(repeated(0, bytes).pipe(createDeflate({ level: 1 })));
  const signature = Buffer.from('89504e470d0a1a0a', 'hex');
  return Buffer.concat([
    signature,
    pngChunk('IHDR', header),
    pngChunk('IDAT', pixels),
    pngChunk('IEND', Buffer.alloc(0)),
  ]);
}

export function aZipBomb(megabytes: number): Promise<Buffer> {
  const zip = new ZipFile();
  zip.addReadStream(repeated('a,b\n', megabytes * MEGABYTE), 'students.csv', { compressionLevel: 1 });
  zip.end();
  return buffer(zip.outputStream);
}

/** The same zip, whose directory says that its one file is small. */
export function understated(zip: Buffer): Buffer {
  const copy = Buffer.from(zip);
  copy.writeUInt32LE(100, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
}

/** A workbook of a few kilobytes, with these rows added to its sheet. */
export async function aWorkbookWith(rows: string): Promise<Buffer> {
  const parts = Object.entries(unzipSync(await writeWorkbook([[{ value: 'First name' }]]).toBuffer()));
  const edited = parts.map(([name, bytes]) => [name, strFromU8(bytes).replace('</sheetData>', `${rows}$&`)]);
  return Buffer.from(zipOf(Object.fromEntries(edited)));
}
