import type { Job } from './events/job';
import type { NoticeKind } from './events/notice';
import type { Route } from './http/route';

export interface Feature {
  routes: Route[];
  jobs?: Job<object>[];
  notices?: NoticeKind[];
}
