import { fileURLToPath } from 'node:url';

/** The build puts the web app beside the command. */
export const webDir = fileURLToPath(new URL('./web/', import.meta.url));

/** Under the 30 seconds after which Kubernetes kills. What is cut short is in the database, and is done again. */
const LONGEST_STOP_MS = 25_000;

function giveUp(): never {
  console.error('Stopped before all work had finished. Unfinished jobs will be run again.');
  process.exit(1);
}

export function stopOnSignal(stop: () => Promise<void>, drainMs = 0): void {
  let stopping = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    // npm passes on the signal that the terminal has already sent, so it can come twice.
    process.on(signal, () => {
      if (stopping) return;
      stopping = true;
      setTimeout(giveUp, drainMs + LONGEST_STOP_MS);
      void stop().then(() => process.exit(0));
    });
  }
}
