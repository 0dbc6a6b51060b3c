/** On the server an instant is always an ISO string in UTC: from the clock, in the database and in replies. */
export interface Clock {
  now(): string;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function after(instant: string, milliseconds: number): string {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

/** Runs at the usual pace from wherever it is set. The demo lives through its past on one, and tests their future. */
export class SettableClock implements Clock {
  #offset = 0;

  now(): string {
    return new Date(Date.now() + this.#offset).toISOString();
  }

  set(instant: string): void {
    this.#offset = Date.parse(instant) - Date.now();
  }

  advance(milliseconds: number): void {
    this.#offset += milliseconds;
  }
}

/** Making a format costs far more than using it. */
const dayFormats = new Map<string | undefined, Intl.DateTimeFormat>();

/** The date on a wall in that zone. */
export function dayIn(instant: string, timeZone: string | undefined): string {
  const format = dayFormats.get(timeZone) ?? new Intl.DateTimeFormat('sv', { timeZone });
  dayFormats.set(timeZone, format);
  return format.format(new Date(instant));
}
