/** No 0, O, 1 or I, which readers confuse. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const CLASS_CODE_LENGTH = 6;
export const STUDENT_CODE_LENGTH = 8;

/** A code as people type it (any case, spaces, dashes, full-width keyboards), in its stored form. */
export function normalizeCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
}
