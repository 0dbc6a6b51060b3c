import { fileURLToPath } from 'node:url';

/** The build puts the web app beside the command. */
export const webDir = fileURLToPath(new URL('./web/', import.meta.url));

export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    // npm passes on the signal that the terminal has already sent, so it can come twice.
    process.on(signal, () => {
      if (!stopping) void stop().then(() => process.exit(0));
      stopping = true;
    });
  }
}
