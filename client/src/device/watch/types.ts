export interface Watch {
  /** Replaces what the watch shows. It arrives when the watch is next in reach, and only the latest does. */
  show(state: object): void;
  /** A message may come twice, or be lost with the app's memory. Answers a function that stops listening. */
  listen(onMessage: (message: unknown) => void): () => void;
}
