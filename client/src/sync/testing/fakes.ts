import type { Storage } from '../../device/storage/types';
import type { Clock } from '../clock';

/** Lets every promise that can settle do so. */
export function settle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private time = 0;
  private readonly timers = new Set<{ at: number; callback: () => void }>();

  now = (): number => this.time;
  random = (): number => 0.5;

  after = (ms: number, callback: () => void): (() => void) => {
    const timer = { at: this.time + ms, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  async advance(ms: number): Promise<void> {
    const end = this.time + ms;
    for (;;) {
      await settle();
      const [next] = [...this.timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
      if (!next) break;
      this.timers.delete(next);
      this.time = next.at;
      next.callback();
    }
    this.time = end;
  }
}

/** Holds JSON, as a phone does. Once `isAlive` is false, calls never return: the process that made them is gone. */
export function storageOn(disk: Map<string, string>, isAlive = (): boolean => true) {
  const read = <T>(key: string): T | undefined => JSON.parse(disk.get(key) ?? 'null') ?? undefined;
  const later = <T>(work: () => T): Promise<T> =>
    new Promise((resolve) => queueMicrotask(() => isAlive() && resolve(work())));
  return {
    get: (key) => later(() => read(key)),
    set: (key, value) => later(() => void disk.set(key, JSON.stringify(value))),
    remove: (key) => later(() => void disk.delete(key)),
    update: (key, change) =>
      later(() => {
        const value = change(read(key));
        disk.set(key, JSON.stringify(value));
        return value;
      }),
  } satisfies Pick<Storage, 'get' | 'set' | 'remove' | 'update'>;
}
