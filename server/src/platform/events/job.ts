import type { App } from '../app';

/** Durable work outside a request. It runs at least once, so running it twice must do no harm. */
export interface Job<Data extends object = Record<string, never>> {
  name: string;
  /** A throw is logged and tried again later, with growing waits. */
  run(app: App, data: Data): Promise<void>;
  retries?: number;
  /** How many run side by side in one process. */
  concurrency?: number;
  /** Makes the job recur, with no data, this many milliseconds apart. */
  every?: number;
}
