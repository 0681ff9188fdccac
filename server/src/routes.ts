import type { Route } from './http/defineRoute.js';
import { activityRoutes } from './modules/activity/routes.js';
import { announcementRoutes } from './modules/announcements/routes.js';
import { attendanceRoutes } from './modules/attendance/routes.js';
import { deviceRoutes } from './modules/auth/devices/routes.js';
import { emailRoutes } from './modules/auth/email/routes.js';
import { membershipRoutes } from './modules/auth/membershipRoutes.js';
import { authRoutes } from './modules/auth/routes.js';
import { twoFactorRoutes } from './modules/auth/twoFactor/routes.js';
import { noticeRoutes } from './modules/checkout/notices/noticeRoutes.js';
import { brandingRoutes } from './modules/branding/routes.js';
import { checkoutRoutes } from './modules/checkout/routes.js';
import { holidayRoutes } from './modules/classes/holidays/holidayRoutes.js';
import { lessonRoutes } from './modules/classes/lessons/lessonRoutes.js';
import { roomRoutes } from './modules/classes/rooms/roomRoutes.js';
import { classRoutes } from './modules/classes/routes.js';
import { courseRoutes } from './modules/courses/routes.js';
import { classMaterialRoutes } from './modules/classMaterials/routes.js';
import { classStudentRoutes } from './modules/classStudents/routes.js';
import { dashboardRoutes } from './modules/dashboard/routes.js';
import { acceptancePageRoutes } from './modules/documents/acceptance/pageRoutes.js';
import { acceptanceRoutes } from './modules/documents/acceptance/routes.js';
import { documentRoutes } from './modules/documents/routes.js';
import { templateRoutes } from './modules/documents/templates/templateRoutes.js';
import { discountRoutes } from './modules/enrolments/discounts/discountRoutes.js';
import { enrolmentRoutes } from './modules/enrolments/routes.js';
import { enrolmentPageRoutes } from './modules/enrolmentPage/routes.js';
import { unsettledRoutes } from './modules/enrolments/terms/unsettledRoutes.js';
import { adjustmentRoutes } from './modules/finance/adjustments/adjustmentRoutes.js';
import { pendingChargeRoutes } from './modules/finance/billing/pendingChargeRoutes.js';
import { delinquencyRoutes } from './modules/finance/delinquency/delinquencyRoutes.js';
import { expenseRoutes } from './modules/finance/expenses/expenseRoutes.js';
import { invoiceRoutes } from './modules/finance/invoices/invoiceRoutes.js';
import { financePdfRoutes } from './modules/finance/pdf/pdfRoutes.js';
import { payerRoutes } from './modules/finance/payers/payerRoutes.js';
import { paymentRoutes } from './modules/finance/payments/paymentRoutes.js';
import { receiptRoutes } from './modules/finance/receipts/receiptRoutes.js';
import { tillRoutes } from './modules/finance/till/tillRoutes.js';
import { gradeRoutes } from './modules/grades/routes.js';
import { progressRoutes } from './modules/progress/routes.js';
import { guestRoutes } from './modules/guests/routes.js';
import { absenceRoutes } from './modules/absences/routes.js';
import { absenceReportRoutes } from './workflows/absenceReports/routes.js';
import { guestBookingRoutes } from './workflows/guests/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { homeworkRoutes } from './modules/homework/routes.js';
import { digitalBookRoutes } from './modules/inventory/digital/routes.js';
import { bookingRoutes } from './modules/hourPackages/booking/bookingRoutes.js';
import { lessonRequestRoutes } from './modules/hourPackages/requests/requestRoutes.js';
import { hourPackageRoutes } from './modules/hourPackages/routes.js';
import { inventoryRoutes } from './modules/inventory/routes.js';
import { assistantRoutes } from './modules/leads/assistantRoutes.js';
import { learnerRoutes } from './modules/leads/learners/learnerRoutes.js';
import { leadRoutes } from './modules/leads/routes.js';
import { messagingRoutes } from './modules/messaging/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { catalogueRoutes } from './modules/orders/catalogue/catalogueRoutes.js';
import { creditRoutes } from './modules/orders/credit/creditRoutes.js';
import { scorecardRoutes } from './modules/reports/scorecard/scorecardRoutes.js';
import { royaltyRoutes } from './modules/royalties/routes.js';
import { targetRoutes } from './modules/units/targets/targetRoutes.js';
import { orderGroupRoutes } from './modules/orders/groups/groupRoutes.js';
import { deliveryRoutes } from './modules/orders/deliveries/deliveryRoutes.js';
import { orderRoutes } from './modules/orders/routes.js';
import { peopleRoutes } from './modules/people/routes.js';
import { portalRoutes } from './modules/portal/routes.js';
import { reminderRoutes } from './modules/reminders/routes.js';
import { atRiskRoutes } from './modules/reports/atRisk/atRiskRoutes.js';
import { reportExportRoutes } from './modules/reports/export/exportRoutes.js';
import { reportRoutes } from './modules/reports/routes.js';
import { settingsRoutes } from './modules/settings/routes.js';
import { taskRoutes } from './modules/tasks/routes.js';
import { teacherPayRoutes } from './modules/teacherPay/routes.js';
import { timetableRoutes } from './modules/timetable/routes.js';
import { unitRoutes } from './modules/units/routes.js';
import { passwordRoutes } from './modules/users/passwordRoutes.js';
import { userRoutes } from './modules/users/routes.js';
import { staffTwoFactorRoutes } from './modules/users/twoFactorRoutes.js';
import { bankLineRoutes } from './workflows/bankStatements/lines/lineRoutes.js';
import { whatsAppTemplateRoutes } from './modules/whatsAppTemplates/routes.js';
import { bankStatementRoutes } from './workflows/bankStatements/routes.js';
import { calendarFeedRoutes } from './workflows/calendarFeeds/routes.js';
import { classWorkflowRoutes } from './workflows/classes/routes.js';
import { enrolmentChangeRoutes } from './workflows/enrolmentChanges/routes.js';
import { enrolmentWorkflowRoutes } from './workflows/enrolments/routes.js';
import { familyEnrolmentRoutes } from './workflows/familyEnrolments/routes.js';
import { dataExportRoutes } from './workflows/dataExport/routes.js';
import { importRoutes } from './workflows/imports/routes.js';
import { inboxRoutes } from './workflows/inbox/routes.js';
import { mergeRoutes } from './workflows/merge/routes.js';
import { invoicingRoutes } from './workflows/invoicing/routes.js';
import { pauseRoutes } from './workflows/pauses/routes.js';
import { guardianWorkflowRoutes } from './workflows/people/guardianRoutes.js';
import { peopleWorkflowRoutes } from './workflows/people/routes.js';
import { privacyRoutes } from './workflows/privacy/routes.js';
import { seatHoldRoutes } from './workflows/seatHolds/routes.js';
import { studentMoveRoutes } from './workflows/studentMoves/routes.js';
import { termRoutes } from './workflows/terms/routes.js';
import { trialRoutes } from './workflows/trials/routes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...unitRoutes,
  ...brandingRoutes,
  ...taskRoutes,
  ...activityRoutes,
  ...authRoutes,
  ...staffTwoFactorRoutes,
  ...twoFactorRoutes,
  ...emailRoutes,
  ...deviceRoutes,
  ...membershipRoutes,
  ...passwordRoutes,
  ...userRoutes,
  ...settingsRoutes,
  ...peopleRoutes,
  ...invoiceRoutes,
  ...invoicingRoutes,
  ...paymentRoutes,
  ...payerRoutes,
  ...financePdfRoutes,
  ...receiptRoutes,
  ...adjustmentRoutes,
  ...tillRoutes,
  ...pendingChargeRoutes,
  ...delinquencyRoutes,
  ...expenseRoutes,
  ...teacherPayRoutes,
  ...classRoutes,
  ...courseRoutes,
  ...lessonRoutes,
  ...inventoryRoutes,
  ...digitalBookRoutes,
  ...templateRoutes,
  ...documentRoutes,
  ...acceptanceRoutes,
  ...acceptancePageRoutes,
  ...messagingRoutes,
  ...inboxRoutes,
  ...notificationRoutes,
  ...announcementRoutes,
  ...discountRoutes,
  ...unsettledRoutes,
  ...enrolmentRoutes,
  ...enrolmentWorkflowRoutes,
  ...enrolmentChangeRoutes,
  ...familyEnrolmentRoutes,
  ...enrolmentPageRoutes,
  ...classWorkflowRoutes,
  ...peopleWorkflowRoutes,
  ...guardianWorkflowRoutes,
  ...reminderRoutes,
  ...whatsAppTemplateRoutes,
  ...leadRoutes,
  ...learnerRoutes,
  ...guestRoutes,
  ...guestBookingRoutes,
  ...absenceRoutes,
  ...absenceReportRoutes,
  ...trialRoutes,
  ...hourPackageRoutes,
  ...lessonRequestRoutes,
  ...bookingRoutes,
  ...assistantRoutes,
  ...catalogueRoutes,
  ...orderRoutes,
  ...deliveryRoutes,
  ...orderGroupRoutes,
  ...creditRoutes,
  ...royaltyRoutes,
  ...scorecardRoutes,
  ...targetRoutes,
  ...holidayRoutes,
  ...roomRoutes,
  ...timetableRoutes,
  ...calendarFeedRoutes,
  ...termRoutes,
  ...studentMoveRoutes,
  ...seatHoldRoutes,
  ...pauseRoutes,
  ...attendanceRoutes,
  ...homeworkRoutes,
  ...classMaterialRoutes,
  ...classStudentRoutes,
  ...gradeRoutes,
  ...progressRoutes,
  ...checkoutRoutes,
  ...noticeRoutes,
  ...atRiskRoutes,
  ...importRoutes,
  ...bankStatementRoutes,
  ...bankLineRoutes,
  ...privacyRoutes,
  ...mergeRoutes,
  ...reportRoutes,
  ...reportExportRoutes,
  ...dataExportRoutes,
  ...dashboardRoutes,
  ...portalRoutes,
];
