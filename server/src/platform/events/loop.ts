/** Runs a step until it finds no more work: on a timer and whenever woken, one run at a time. */
export class Loop {
  readonly #step: () => Promise<boolean>;
  readonly #onError: (error: unknown) => void;
  #timer: NodeJS.Timeout | undefined;
  #soon: NodeJS.Timeout | undefined;
  #running: Promise<void> | undefined;
  #wokenMeanwhile = false;

  /** `step` answers whether there is more. */
  constructor(step: () => Promise<boolean>, onError: (error: unknown) => void) {
    this.#step = step;
    this.#onError = onError;
  }

  start(intervalMs: number): void {
    this.#timer = setInterval(() => void this.wake(), intervalMs);
    void this.wake();
  }

  /** Resolves when the work that exists now is done. Does nothing unless started. */
  wake(): Promise<void> {
    if (!this.#timer) return Promise.resolve();
    this.#wokenMeanwhile = true;
    this.#running ??= this.#run();
    return this.#running;
  }

  /** Wakes once for all the calls in that time. */
  wakeWithin(milliseconds: number): void {
    this.#soon ??= setTimeout(() => {
      this.#soon = undefined;
      void this.wake();
    }, milliseconds).unref();
  }

  async stop(): Promise<void> {
    clearInterval(this.#timer);
    this.#timer = undefined;
    await this.#running;
  }

  async #run(): Promise<void> {
    try {
      do this.#wokenMeanwhile = false;
      while (((await this.#step()) || this.#wokenMeanwhile) && this.#timer);
    } catch (error) {
      this.#onError(error);
    } finally {
      this.#running = undefined;
    }
  }
}
