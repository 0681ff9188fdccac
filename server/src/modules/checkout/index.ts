export { findNoticeStatus } from './queries.js';
export { noticeStatusSchema } from './schemas.js';
