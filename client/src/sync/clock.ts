export interface Clock {
  now(): number;
  /** Answers a function that cancels. */
  after(ms: number, callback: () => void): () => void;
  /** From 0 to 1, to spread retries out. */
  random(): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
  random: () => Math.random(),
};
