import { accountEndpoints } from './accounts';
import { emailEndpoints } from './email';
import { joiningEndpoints } from './joining';
import { messageEndpoints } from './messages';
import { notificationEndpoints } from './notifications';
import { officeEndpoints } from './office';
import { photoEndpoints } from './photos';
import { premiumEndpoints } from './premium';
import { setupEndpoints } from './setup';
import { staffEndpoints } from './staff';
import { storyEndpoints } from './stories';
import { systemEndpoints } from './system';

export const endpoints = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...setupEndpoints,
  ...staffEndpoints,
  ...premiumEndpoints,
  ...joiningEndpoints,
  ...photoEndpoints,
  ...storyEndpoints,
  ...messageEndpoints,
  ...officeEndpoints,
  ...notificationEndpoints,
  ...emailEndpoints,
};
