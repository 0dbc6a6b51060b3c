import { accountEndpoints } from './accounts';
import { albumEndpoints } from './albums';
import { calendarEndpoints } from './calendar';
import { calendarSyncEndpoints } from './calendarSync';
import { emailEndpoints } from './email';
import { joiningEndpoints } from './joining';
import { messageEndpoints } from './messages';
import { notificationEndpoints } from './notifications';
import { officeEndpoints } from './office';
import { photoEndpoints } from './photos';
import { pointEndpoints } from './points';
import { premiumEndpoints } from './premium';
import { setupEndpoints } from './setup';
import { staffEndpoints } from './staff';
import { storyEndpoints } from './stories';
import { studentCodeEndpoints } from './studentCodes';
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
};
