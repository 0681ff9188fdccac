export { eraseDeletedRecords } from './erasureService.js';
export { activitySchema, type Activity } from './schemas.js';
export { listActivities, recordActivities, recordActivity } from './service.js';
export type { NewActivity } from './queries.js';
