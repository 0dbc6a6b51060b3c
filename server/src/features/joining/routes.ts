import type { Feature } from '../../platform/feature';
import { classRoutes } from './classRoutes';
import { linkRoutes } from './linkRoutes';
import { linkApproved, linkRequested } from './notices';
import { teacherRoutes } from './teacherRoutes';

export const joining: Feature = {
  routes: [...classRoutes, ...teacherRoutes, ...linkRoutes],
  notices: [linkRequested, linkApproved],
};
