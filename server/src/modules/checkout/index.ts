export { findNoticeStates, selectHoldEndDate, selectReportedOn } from './notices/installmentNoticeQueries.js';
export { findCurrentNotices } from './notices/noticeQueries.js';
export { noticeStatusSchema, paymentNoticeSchema } from './notices/noticeSchemas.js';
export { toSelection } from './selectionService.js';
