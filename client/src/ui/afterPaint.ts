/** An app that has just left the screen paints no more, and its work must still be done. */
const LONGEST_WAIT_MS = 250;

/** Runs `work` once the next frame has been drawn, so that it cannot hold that frame up. Answers a way to cancel it. */
export function afterPaint(work: () => void): () => void {
  let timer = setTimeout(run, LONGEST_WAIT_MS);
  const frame = requestAnimationFrame(() => {
    clearTimeout(timer);
    timer = setTimeout(run);
  });

  function cancel() {
    clearTimeout(timer);
    cancelAnimationFrame(frame);
  }

  function run() {
    cancel();
    work();
  }

  return cancel;
}
