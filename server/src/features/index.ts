import type { Feature } from '../platform/feature';
import { accounts } from './accounts/routes';
import { albums } from './albums/routes';
import { announcements } from './announcements/routes';
import { answers } from './answers/routes';
import { attendance } from './attendance/routes';
import { auditLog } from './audit/routes';
import { backups } from './backups/routes';
import { calendar } from './calendar/routes';
import { calendarSync } from './calendarSync/routes';
import { custody } from './custody/routes';
import { deletion } from './deletion/routes';
import { devices } from './devices/routes';
import { digest } from './digest/routes';
import { email } from './email/routes';
import { dataExports } from './exports/routes';
import { firstSteps } from './firstSteps/routes';
import { joining } from './joining/routes';
import { messages } from './messages/routes';
import { moderation } from './moderation/routes';
import { notifications } from './notifications/routes';
import { office } from './office/routes';
import { photoConsent } from './photoConsent/routes';
import { photos } from './photos/routes';
import { points } from './points/routes';
import { premium } from './premium/routes';
import { reach } from './reach/routes';
import { records } from './records/routes';
import { rosterInvitations } from './rosterInvitations/routes';
import { rosters } from './rosters/routes';
import { scheduling } from './scheduling/routes';
import { schools } from './schools/routes';
import { secondFactor } from './secondFactor/routes';
import { setup } from './setup/routes';
import { signOn } from './signOn/routes';
import { staff } from './staff/routes';
import { stories } from './stories/routes';
import { studentCodes } from './studentCodes/routes';
import { students } from './students/routes';
import { system } from './system/routes';
import { todo } from './todo/routes';
import { translation } from './translation/routes';
import { wishlist } from './wishlist/routes';

export const features: Feature[] = [
  system,
  backups,
  accounts,
  setup,
  staff,
  premium,
  translation,
  joining,
  photos,
  stories,
  announcements,
  answers,
  reach,
  scheduling,
  todo,
  firstSteps,
  attendance,
  digest,
  messages,
  office,
  notifications,
  email,
  albums,
  calendar,
  calendarSync,
  wishlist,
  points,
  studentCodes,
  rosters,
  rosterInvitations,
  schools,
  students,
  deletion,
  custody,
  photoConsent,
  moderation,
  auditLog,
  records,
  dataExports,
  devices,
  signOn,
  secondFactor,
];
