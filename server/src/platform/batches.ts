const MOST_AT_ONCE = 200;
/** Fewer are not worth a statement of their own while another is running. */
const FEWEST = 5;

interface Waiting<Item, Result> {
  item: Item;
  lane: string | undefined;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Answers for each item, in order. It must change nothing if it throws. */
type BatchWork<Item, Result> = (items: Item[]) => Promise<Result[]>;

interface Sharing<Item> {
  /** How many batches run side by side. With one, this process and the database take turns to wait for each other. */
  width?: number;
  /** Items in the same lane run one at a time, in order. */
  laneOf?(item: Item): string;
}

/**
 * What arrives while statements run shares the next one, so that a busy server makes fewer trips and commits, and an
 * idle one waits for nothing. No item is answered from a statement that began before it arrived.
 */
class Batches<Item, Result> {
  readonly #work: BatchWork<Item, Result>;
  readonly #sharing: Sharing<Item>;
  readonly #busyLanes = new Set<string | undefined>();
  readonly #running = new Set<Waiting<Item, Result>[]>();
  #waiting: Waiting<Item, Result>[] = [];
  #unanswered = 0;

  constructor(work: BatchWork<Item, Result>, sharing: Sharing<Item>) {
    this.#work = work;
    this.#sharing = sharing;
  }

  add(item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      this.#unanswered += 1;
      this.#waiting.push({ item, lane: this.#sharing.laneOf?.(item), resolve, reject });
      // After this turn of the event loop, which may hold more requests.
      setImmediate(() => this.#start());
    });
  }

  #start(): void {
    const { width = 1 } = this.#sharing;
    const share = Math.min(MOST_AT_ONCE, Math.max(FEWEST, Math.ceil(this.#unanswered / width)));
    while (this.#running.size === 0 || (this.#running.size < width && this.#waiting.length >= FEWEST)) {
      const batch = this.#take(share);
      if (batch.length === 0) return;
      this.#running.add(batch);
      void this.#run(batch).then(() => this.#finish(batch));
    }
  }

  #take(most: number): Waiting<Item, Result>[] {
    const [batch, left] = [[] as Waiting<Item, Result>[], [] as Waiting<Item, Result>[]];
    for (const each of this.#waiting) {
      const waits = batch.length >= most || this.#busyLanes.has(each.lane);
      (waits ? left : batch).push(each);
      if (!waits && each.lane !== undefined) this.#busyLanes.add(each.lane);
    }
    this.#waiting = left;
    return batch;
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

  #finish(batch: Waiting<Item, Result>[]): void {
    this.#running.delete(batch);
    this.#unanswered -= batch.length;
    for (const { lane } of batch) this.#busyLanes.delete(lane);
    this.#start();
  }
}

/** One queue of batches for each server. */
export function batched<Owner extends object, Item, Result>(
  work: (owner: Owner, items: Item[]) => Promise<Result[]>,
  sharingOf: (owner: Owner) => Sharing<Item> = () => ({}),
): (owner: Owner, item: Item) => Promise<Result> {
  const queues = new WeakMap<Owner, Batches<Item, Result>>();
  return (owner, item) => {
    const queue = queues.get(owner) ?? new Batches<Item, Result>((items) => work(owner, items), sharingOf(owner));
    queues.set(owner, queue);
    return queue.add(item);
  };
}
