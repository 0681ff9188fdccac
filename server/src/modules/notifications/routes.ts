import { defineRoute } from '../../http/defineRoute.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { countUnread } from './queries.js';
import { listNotifications, markNotificationsRead } from './readService.js';
import {
  markReadSchema,
  notificationSchema,
  preferencesSchema,
  unitSettingsSchema,
  unreadCountSchema,
  updatePreferencesSchema,
  updateUnitSettingsSchema,
} from './schemas.js';
import { getPreferences, getUnitSettings, updatePreferences, updateUnitSettings } from './settingsService.js';

export const notificationRoutes = [
  defineRoute({
    operationId: 'listNotifications',
    method: 'get',
    path: '/notifications',
    permission: 'notifications.read',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handler: (context, { query }) => listNotifications(context, query),
  }),
  defineRoute({
    operationId: 'countUnreadNotifications',
    method: 'get',
    path: '/notifications/unread-count',
    permission: 'notifications.read',
    response: unreadCountSchema,
    handler: (context) => countUnread(context),
  }),
  defineRoute({
    operationId: 'markNotificationsRead',
    method: 'post',
    path: '/notifications/read',
    permission: 'notifications.read',
    unitLock: 'shared',
    body: markReadSchema,
    handler: (context, { body }) => markNotificationsRead(context, body),
  }),
  defineRoute({
    operationId: 'getNotificationPreferences',
    method: 'get',
    path: '/notification-preferences',
    permission: 'notifications.read',
    response: preferencesSchema,
    handler: (context) => getPreferences(context),
  }),
  defineRoute({
    operationId: 'updateNotificationPreferences',
    method: 'patch',
    path: '/notification-preferences',
    permission: 'notifications.read',
    body: updatePreferencesSchema,
    response: preferencesSchema,
    handler: (context, { body }) => updatePreferences(context, body),
  }),
  defineRoute({
    operationId: 'getNotificationSettings',
    method: 'get',
    path: '/notification-settings',
    permission: 'settings.manage',
    response: unitSettingsSchema,
    handler: (context) => getUnitSettings(context),
  }),
  defineRoute({
    operationId: 'updateNotificationSettings',
    method: 'patch',
    path: '/notification-settings',
    permission: 'settings.manage',
    body: updateUnitSettingsSchema,
    response: unitSettingsSchema,
    handler: (context, { body }) => updateUnitSettings(context, body),
  }),
];
