export { selectRecipient } from './channelQueries.js';
export { deleteExpiredNotifications } from './copyQueries.js';
export type { Audience, NotificationEvent } from './events.js';
export { selectOwnNotifications } from './queries.js';
export { listNotifications, listOpenChanges } from './readService.js';
export { notificationSchema } from './schemas.js';
export { createNotifications, withdrawNotifications } from './service.js';
export { listNotificationTemplates } from './texts.js';
export { selectFamilyMembers } from './writeQueries.js';
