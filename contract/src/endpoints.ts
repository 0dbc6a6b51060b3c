import { accountEndpoints } from './accounts';
import { albumEndpoints } from './albums';
import { calendarEndpoints } from './calendar';
import { calendarSyncEndpoints } from './calendarSync';
import { deletionEndpoints } from './deletion';
import { emailEndpoints } from './email';
import { joiningEndpoints } from './joining';
import { messageEndpoints } from './messages';
import { notificationEndpoints } from './notifications';
import { officeEndpoints } from './office';
import { photoEndpoints } from './photos';
import { pointEndpoints } from './points';
import { premiumEndpoints } from './premium';
import { rosterInvitationEndpoints } from './rosterInvitations';
import { rosterEndpoints } from './rosters';
import { schoolEndpoints } from './schools';
import { secondFactorEndpoints } from './secondFactor';
import { setupEndpoints } from './setup';
import { signOnEndpoints } from './signOn';
import { staffEndpoints } from './staff';
import { storyEndpoints } from './stories';
import { studentCodeEndpoints } from './studentCodes';
import { studentEndpoints } from './students';
import { systemEndpoints } from './system';
import { translationEndpoints } from './translation';
import { wishlistEndpoints } from './wishlist';

export const endpoints = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...setupEndpoints,
  ...staffEndpoints,
  ...premiumEndpoints,
  ...translationEndpoints,
  ...joiningEndpoints,
  ...photoEndpoints,
  ...storyEndpoints,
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
  ...deletionEndpoints,
  ...signOnEndpoints,
  ...secondFactorEndpoints,
};
