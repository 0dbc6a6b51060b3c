/** Hands a file to the person: as a download in a browser, and through the share sheet on a phone. */
export interface Saving {
  saveFile(name: string, uri: string): Promise<void>;
  /** Straight from the server to the disk, so that its size is no matter. A browser sends its cookie instead of the headers. */
  saveDownload(name: string, url: string, headers: Record<string, string>): Promise<void>;
  saveBytes(name: string, bytes: ArrayBuffer, type: 'text/csv' | 'application/pdf'): Promise<void>;
}
