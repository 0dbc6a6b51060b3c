/** Hands a file to the person: as a download in a browser, and through the share sheet on a phone. */
export interface Saving {
  saveFile(name: string, uri: string): Promise<void>;
  saveCsv(name: string, bytes: ArrayBuffer): Promise<void>;
}
