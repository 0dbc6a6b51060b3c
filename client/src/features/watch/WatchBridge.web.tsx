/** Keeps the bridge out of the browser's first download. */
export function WatchBridge() {
  return null;
}
