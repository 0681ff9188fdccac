/** Everything that a role can be granted. `roles.ts` says who has each. */
export const permissions = [
  // Accounts and units
  'account.manage', // The caller's own login.
  'users.manage', // The accounts of students and guardians.
  'staff.manage', // Staff accounts, and every colleague's tasks.
  'network.manage', // Units and franchisor accounts.
  'settings.manage',
  'branding.read',
  'paymentDetails.manage',
  // The office
  'dashboard.read', // Includes revenue.
  'requests.read',
  'records.search',
  'activity.read',
  'tasks.manage',
  // People
  'people.manage',
  'imports.manage',
  'privacy.request', // Asking for one's own data, or for its deletion.
  'privacy.manage', // Exporting and anonymizing a person's data.
  'erasures.read', // That some record was erased, so that the app drops its cache.
  // Classes and enrolments
  'classes.read',
  'classes.manage',
  'classes.teach', // A teacher's own schedule and gradebooks.
  'courses.manage', // The unit's own courses, and its prices for any course.
  'courses.publish',
  'lessons.read',
  'enrolments.read',
  'enrolments.manage',
  'seatHolds.answer', // Reading, accepting and declining a held seat.
  'privateLessons.manage', // Booking, moving and cancelling them, and a teacher's availability.
  'privateLessons.request',
  'attendance.record',
  'absences.report', // Reporting an absence, and booking the make-up that it earned.
  'makeUps.grant', // Booking any make-up into any class.
  'grades.record',
  'coursework.read', // A class's homework and materials.
  'coursework.manage',
  'homework.submit',
  'progress.read', // One student's attendance, grades and transcript.
  // Finance
  'invoices.read',
  'invoices.manage',
  'debts.reduce', // Every way of lowering what is owed, other than paying it.
  'payments.take',
  'payments.refund',
  'revenue.read',
  'expenses.manage',
  'pay.read', // Any teacher's pay for the office, otherwise one's own.
  'pay.query',
  'pay.manage',
  'bankStatements.manage',
  // Books and orders
  'books.read',
  'books.manage',
  'books.writeOff',
  'orders.manage',
  'orders.supply', // Grouping, pricing, confirming and refunding the units' orders.
  'catalogue.manage',
  'credit.manage',
  'royalties.read',
  'royalties.manage', // Setting terms and issuing statements.
  // Documents
  'documents.read',
  'documents.manage',
  'templates.manage',
  'templates.publish',
  // Leads and messages
  'notifications.read', // The caller's own.
  'announcements.send',
  'announcements.sendToUnit',
  'leads.manage',
  'messages.manage',
  'conversations.use', // Reading and writing in a conversation: any for the office, otherwise one's own.
  // Reports
  'reports.academic',
  'reports.finance',
  'reports.teaching',
  'exports.academic',
  'exports.management',
  'exports.everything',
  // Portal
  'portal.read',
  'portal.pay',
  'calendar.subscribe', // The caller's own lessons.
] as const;

export type Permission = (typeof permissions)[number];
