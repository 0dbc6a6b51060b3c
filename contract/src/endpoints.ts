import { accountEndpoints } from './accounts';
import { albumEndpoints } from './albums';
import { announcementEndpoints } from './announcements';
import { answerEndpoints } from './answers';
import { attendanceEndpoints } from './attendance';
import { auditEndpoints } from './audit';
import { backupEndpoints } from './backups';
import { calendarEndpoints } from './calendar';
import { calendarSyncEndpoints } from './calendarSync';
import { custodyEndpoints } from './custody';
import { deletionEndpoints } from './deletion';
import { deviceEndpoints } from './devices';
import { digestEndpoints } from './digest';
import { emailEndpoints } from './email';
import { exportEndpoints } from './exports';
import { firstStepEndpoints } from './firstSteps';
import { joiningEndpoints } from './joining';
import { messageEndpoints } from './messages';
import { moderationEndpoints } from './moderation';
import { notificationEndpoints } from './notifications';
import { officeEndpoints } from './office';
import { photoConsentEndpoints } from './photoConsent';
import { photoEndpoints } from './photos';
import { pointEndpoints } from './points';
import { premiumEndpoints } from './premium';
import { reachEndpoints } from './reach';
import { recordEndpoints } from './records';
import { rosterInvitationEndpoints } from './rosterInvitations';
import { rosterEndpoints } from './rosters';
import { schedulingEndpoints } from './scheduling';
import { schoolEndpoints } from './schools';
import { secondFactorEndpoints } from './secondFactor';
import { setupEndpoints } from './setup';
import { signOnEndpoints } from './signOn';
import { staffEndpoints } from './staff';
import { storyEndpoints } from './stories';
import { studentCodeEndpoints } from './studentCodes';
import { studentEndpoints } from './students';
import { systemEndpoints } from './system';
import { todoEndpoints } from './todo';
import { translationEndpoints } from './translation';
import { wishlistEndpoints } from './wishlist';

export const endpoints = {
  ...systemEndpoints,
  ...backupEndpoints,
  ...accountEndpoints,
  ...setupEndpoints,
  ...staffEndpoints,
  ...premiumEndpoints,
  ...translationEndpoints,
  ...joiningEndpoints,
  ...photoEndpoints,
  ...storyEndpoints,
  ...announcementEndpoints,
  ...answerEndpoints,
  ...reachEndpoints,
  ...schedulingEndpoints,
  ...todoEndpoints,
  ...firstStepEndpoints,
  ...attendanceEndpoints,
  ...digestEndpoints,
  ...messageEndpoints,
  ...officeEndpoints,
  ...notificationEndpoints,
  ...emailEndpoints,
  ...albumEndpoints,
  ...calendarEndpoints,
  ...calendarSyncEndpoints,
  ...wishlistEndpoints,
  ...pointEndpoints,
  ...studentCodeEndpoints,
  ...rosterEndpoints,
  ...rosterInvitationEndpoints,
  ...schoolEndpoints,
  ...studentEndpoints,
  ...auditEndpoints,
  ...recordEndpoints,
  ...exportEndpoints,
  ...deviceEndpoints,
  ...deletionEndpoints,
  ...custodyEndpoints,
  ...photoConsentEndpoints,
  ...moderationEndpoints,
  ...signOnEndpoints,
  ...secondFactorEndpoints,
};
