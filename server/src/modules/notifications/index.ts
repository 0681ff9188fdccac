export type { Audience, NotificationEvent } from './events.js';
export { createNotifications, withdrawNotifications } from './service.js';
