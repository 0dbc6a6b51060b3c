/** Runs `work` one at a time. All calls made during a run share the one run that follows it, so none sees stale work. */
export function coalesce(work: () => Promise<unknown>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let following: Promise<void> | undefined;

  const run = (): Promise<void> => {
    following = undefined;
    running = (async () => void (await work()))().finally(() => {
      running = undefined;
    });
    return running;
  };

  return () => {
    if (following) return following;
    if (!running) return run();
    following = running.then(run, run);
    return following;
  };
}
