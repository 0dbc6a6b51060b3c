/** Enough of a file for `isHeic`. */
export const HEIC_HEADER_BYTES = 40;

/** Whether the file's first box lists a brand that holds HEVC pictures. AVIF shares the container, but no such brand. */
export function isHeic(bytes: Uint8Array): boolean {
  const header = String.fromCharCode(...bytes.subarray(0, HEIC_HEADER_BYTES));
  return /^.{4}ftyp(?:.{4})*(?:hei|hev)[cx]/s.test(header);
}
