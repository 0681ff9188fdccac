export { activitySchema, type Activity } from './schemas.js';
export { listActivities, recordActivities, recordActivity } from './service.js';
