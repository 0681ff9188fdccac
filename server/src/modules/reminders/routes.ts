import { defineRoute, STAFF_ROLES } from '../../http/defineRoute.js';
import {
  manualReminderSchema,
  reminderPreviewSchema,
  reminderTemplatesSchema,
  templatePreviewInputSchema,
  templatePreviewSchema,
} from './schemas.js';
import { previewManualReminder, sendManualReminder } from './service.js';
import { getReminderTemplates, previewTemplate } from './templateService.js';

export const reminderRoutes = [
  defineRoute({
    operationId: 'getReminderTemplates',
    method: 'get',
    path: '/reminder-templates',
    roles: STAFF_ROLES,
    response: reminderTemplatesSchema,
    handler: (context) => getReminderTemplates(context),
  }),
  defineRoute({
    operationId: 'previewReminderTemplate',
    method: 'post',
    path: '/reminder-templates/preview',
    roles: STAFF_ROLES,
    body: templatePreviewInputSchema,
    response: templatePreviewSchema,
    transaction: false,
    handler: async (context, { body }) => previewTemplate(context, body.template),
  }),
  defineRoute({
    operationId: 'previewReminder',
    method: 'get',
    path: '/students/{id}/reminders/preview',
    roles: STAFF_ROLES,
    response: reminderPreviewSchema,
    handler: (context, { params }) => previewManualReminder(context, params.id),
  }),
  defineRoute({
    operationId: 'sendReminder',
    method: 'post',
    path: '/students/{id}/reminders',
    roles: STAFF_ROLES,
    response: manualReminderSchema,
    status: 201,
    handler: (context, { params }) => sendManualReminder(context, params.id),
  }),
];
