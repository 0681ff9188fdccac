import type { Route } from './http/defineRoute.js';
import { activityRoutes } from './modules/activity/routes.js';
import { attendanceRoutes } from './modules/attendance/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { holidayRoutes } from './modules/classes/holidayRoutes.js';
import { lessonRoutes } from './modules/classes/lessonRoutes.js';
import { classRoutes } from './modules/classes/routes.js';
import { dashboardRoutes } from './modules/dashboard/routes.js';
import { assistantRoutes } from './modules/crm/assistantRoutes.js';
import { leadRoutes } from './modules/crm/routes.js';
import { enrolmentRoutes } from './modules/enrolments/routes.js';
import { delinquencyRoutes } from './modules/finance/delinquencyRoutes.js';
import { expenseRoutes } from './modules/finance/expenseRoutes.js';
import { invoiceRoutes } from './modules/finance/invoiceRoutes.js';
import { paymentRoutes } from './modules/finance/paymentRoutes.js';
import { documentRoutes } from './modules/documents/routes.js';
import { templateRoutes } from './modules/documents/templateRoutes.js';
import { gradeRoutes } from './modules/grades/routes.js';
import { importRoutes } from './modules/imports/routes.js';
import { privacyRoutes } from './modules/privacy/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { inventoryRoutes } from './modules/inventory/routes.js';
import { messagingRoutes } from './modules/messaging/routes.js';
import { catalogueRoutes } from './modules/orders/catalogueRoutes.js';
import { creditRoutes } from './modules/orders/creditRoutes.js';
import { orderGroupRoutes } from './modules/orders/groupRoutes.js';
import { orderRoutes } from './modules/orders/routes.js';
import { checkoutRoutes } from './modules/checkout/routes.js';
import { portalRoutes } from './modules/portal/routes.js';
import { peopleRoutes } from './modules/people/routes.js';
import { reminderRoutes } from './modules/reminders/routes.js';
import { atRiskRoutes } from './modules/reports/atRiskRoutes.js';
import { reportExportRoutes } from './modules/reports/exportRoutes.js';
import { reportRoutes } from './modules/reports/routes.js';
import { settingsRoutes } from './modules/settings/routes.js';
import { taskRoutes } from './modules/tasks/routes.js';
import { unitRoutes } from './modules/units/routes.js';
import { userRoutes } from './modules/users/routes.js';
import { termRoutes } from './modules/terms/routes.js';

export const routes: Route[] = [
  // The lowest feature layer comes first.
  ...healthRoutes,
  ...unitRoutes,
  ...taskRoutes,
  ...activityRoutes,
  ...authRoutes,
  ...userRoutes,
  ...settingsRoutes,
  ...peopleRoutes,
  ...invoiceRoutes,
  ...paymentRoutes,
  ...delinquencyRoutes,
  ...expenseRoutes,
  ...classRoutes,
  ...lessonRoutes,
  ...inventoryRoutes,
  ...templateRoutes,
  ...documentRoutes,
  ...messagingRoutes,
  ...enrolmentRoutes,
  ...reminderRoutes,
  ...leadRoutes,
  ...assistantRoutes,
  ...catalogueRoutes,
  ...orderRoutes,
  ...orderGroupRoutes,
  ...creditRoutes,
  ...holidayRoutes,
  ...termRoutes,
  ...attendanceRoutes,
  ...gradeRoutes,
  ...checkoutRoutes,
  ...atRiskRoutes,
  ...importRoutes,
  ...privacyRoutes,
  ...reportRoutes,
  ...reportExportRoutes,
  ...dashboardRoutes,
  ...portalRoutes,
];
