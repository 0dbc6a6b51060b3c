import type { ViewfinderHandle } from '../camera/types';

/** Each answers with the text of the QR code in a picture, if it holds one. */
export interface Scanner {
  readPhoto(uri: string): Promise<string | undefined>;
  /** Absent where there is no live picture. */
  readFrame?(viewfinder: ViewfinderHandle): Promise<string | undefined>;
}
