export { findNoticeStates, selectHoldEndDate, selectReportedOn } from './notices/installmentNoticeQueries.js';
export { findCurrentNotices, reopenReceiptNotice } from './notices/noticeQueries.js';
export { noticeStatusSchema, paymentNoticeSchema } from './notices/noticeSchemas.js';
export { confirmNotice } from './notices/noticeService.js';
export { toSelection } from './selectionService.js';
export { getTransferOptions } from './details/detailsService.js';
