import type { SyncEntry } from '@classroom/contract/calendarSync';

export interface DeviceCalendar {
  askAccess(): Promise<boolean>;
  /** Makes the app's own calendar hold exactly these entries. Call it one at a time. */
  mirror(entries: SyncEntry[]): Promise<void>;
  /** Removes the app's own calendar, with all that is in it. */
  remove(): Promise<void>;
}
