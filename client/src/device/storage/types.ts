/** Plain JSON values that outlast a restart. What belongs to an account goes through `account.storage` instead. */
export interface Storage {
  get<T>(key: string): Promise<T | undefined>;
  set(key: string, value: unknown): Promise<void>;
  /** Reads and writes in one step, which no other tab can come between. Answers the new value. */
  update<T>(key: string, change: (value: T | undefined) => T): Promise<T>;
  remove(key: string): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Removes every key that starts with the prefix. */
  clear(prefix: string): Promise<void>;
}
