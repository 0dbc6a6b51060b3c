export interface OpenFile {
  /** What an image's `source` takes. */
  uri: string;
  close(): void;
}

/** Bytes on the device, under names made of letters, digits, dots and dashes. */
export interface FileStore {
  /** Copies what a camera or a picker handed over, which may itself be gone after a restart. */
  copyIn(name: string, uri: string): Promise<void>;
  write(name: string, bytes: ArrayBuffer): Promise<void>;
  open(name: string): Promise<OpenFile | undefined>;
  names(): Promise<string[]>;
  /** Removes every file whose name starts with the prefix. */
  clear(prefix: string): Promise<void>;
}

export interface Upload {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(fraction: number): void;
}

/** Sends a file's bytes by PUT. It fails only when no answer comes. */
export type PutFile = (uri: string, upload: Upload) => Promise<{ status: number; body: string }>;
