import type { DeviceCalendar } from './types';

/** A browser cannot write to a calendar. There, the calendar subscribes to a private address instead. */
export const deviceCalendar: DeviceCalendar | undefined = undefined;
