import type { AnnouncementTables } from './announcements';
import type { CalendarTables } from './calendar';
import type { ClassTables } from './classes';
import type { ClassroomTables } from './classroom';
import type { MessageTables } from './messages';
import type { NotificationTables } from './notifications';
import type { PeopleTables } from './people';
import type { PlatformTables } from './platform';
import type { PremiumTables } from './premium';
import type { RecordTables } from './records';
import type { RosterTables } from './rosters';
import type { SafetyTables } from './safety';
import type { SignOnTables } from './signOn';
import type { StoryTables } from './stories';

export type Tables = PlatformTables &
  RosterTables &
  RecordTables &
  SafetyTables &
  SignOnTables &
  NotificationTables &
  PeopleTables &
  PremiumTables &
  ClassTables &
  StoryTables &
  AnnouncementTables &
  MessageTables &
  ClassroomTables &
  CalendarTables;
