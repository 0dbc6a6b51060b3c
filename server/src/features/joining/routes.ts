import type { Feature } from '../../platform/feature';
import { classRoutes } from './classRoutes';
import { linkRoutes } from './linkRoutes';
import { linkApproved, linkRequested } from './notices';

export const joining: Feature = { routes: [...classRoutes, ...linkRoutes], notices: [linkRequested, linkApproved] };
