const MOST_AT_ONCE = 200;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Answers for each item, in order. It must change nothing if it throws. */
type BatchWork<Item, Result> = (items: Item[]) => Promise<Result[]>;

/**
 * What arrives while a statement runs shares the next one, so that a busy server makes fewer trips and commits, and an
 * idle one waits for nothing. No item is answered from a statement that began before it arrived.
 */
class Batches<Item, Result> {
  readonly #work: BatchWork<Item, Result>;
  readonly #laneOf: ((item: Item) => string) | undefined;
  #waiting: Waiting<Item, Result>[] = [];
  #running = false;

  /** Items in the same lane never share a batch, and keep their order. */
  constructor(work: BatchWork<Item, Result>, laneOf?: (item: Item) => string) {
    this.#work = work;
    this.#laneOf = laneOf;
  }

  add(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.#waiting.push({ item, resolve, reject });
      if (this.#running) return;
      this.#running = true;
      // After this turn of the event loop, which may hold more requests.
      setImmediate(() => void this.#drain());
    });
  }

  #take(): Waiting<Item, Result>[] {
    const [lanes, batch, left] = [new Set<string>(), [] as Waiting<Item, Result>[], [] as Waiting<Item, Result>[]];
    for (const each of this.#waiting) {
      const lane = this.#laneOf?.(each.item);
      (batch.length >= MOST_AT_ONCE || (lane !== undefined && lanes.has(lane)) ? left : batch).push(each);
      if (lane !== undefined) lanes.add(lane);
    }
    this.#waiting = left;
    return batch;
  }

  async #drain(): Promise<void> {
    while (this.#waiting.length > 0) await this.#run(this.#take());
    this.#running = false;
  }

  async #run(batch: Waiting<Item, Result>[]): Promise<void> {
    try {
      const results = await this.#work(batch.map(({ item }) => item));
      for (const [index, { resolve }] of batch.entries()) resolve(results[index] as Result);
    } catch (error) {
      // A bad item fails alone.
      if (batch.length > 1) await Promise.all(batch.map((each) => this.#run([each])));
      else batch[0]?.reject(error);
    }
  }
}

/** One queue of batches for each server. */
export function batched<Owner extends object, Item, Result>(
  work: (owner: Owner, items: Item[]) => Promise<Result[]>,
  laneOf?: (item: Item) => string,
): (owner: Owner, item: Item) => Promise<Result> {
  const queues = new WeakMap<Owner, Batches<Item, Result>>();
  return (owner, item) => {
    const queue = queues.get(owner) ?? new Batches<Item, Result>((items) => work(owner, items), laneOf);
    queues.set(owner, queue);
    return queue.add(item);
  };
}
