import { limits } from './limits';

/** The longest side of each stored size, in pixels. */
export const photoSizes = { small: 400, medium: 1_080, full: limits.photoSide } as const;
export type PhotoSize = keyof typeof photoSizes;
