import type { Route } from './http/defineRoute.js';
import { activityRoutes } from './modules/activity/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { lessonRoutes } from './modules/classes/lessonRoutes.js';
import { classRoutes } from './modules/classes/routes.js';
import { enrolmentRoutes } from './modules/enrolments/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { peopleRoutes } from './modules/people/routes.js';

export const routes: Route[] = [
  // The lowest feature layer comes first.
  ...healthRoutes,
  ...activityRoutes,
  ...authRoutes,
  ...peopleRoutes,
  ...classRoutes,
  ...lessonRoutes,
  ...enrolmentRoutes,
];
