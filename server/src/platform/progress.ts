const REPORT_EVERY_MS = 1_000;

/** Whoever waits for long work: they hear how it goes, and may call it off. */
export interface Watcher {
  report(line: string): void;
  signal: AbortSignal;
}

export const unwatched: Watcher = { report: () => {}, signal: new AbortController().signal };

/** One stage of the work. Call the result after each step: it reports now and then, and throws once called off. */
export function stage({ report, signal }: Watcher, title: string): (done: string) => void {
  let reportedAt = performance.now();
  report(`${title}…`);
  return (done) => {
    signal.throwIfAborted();
    if (performance.now() - reportedAt < REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    report(`${title}: ${done}`);
  };
}
