import { defineRoute } from '../../http/defineRoute.js';
import {
  manualReminderSchema,
  reminderPayerSchema,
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
    permission: 'settings.manage',
    response: reminderTemplatesSchema,
    handler: (context) => getReminderTemplates(context),
  }),
  defineRoute({
    operationId: 'previewReminderTemplate',
    method: 'post',
    path: '/reminder-templates/preview',
    permission: 'settings.manage',
    body: templatePreviewInputSchema,
    response: templatePreviewSchema,
    transaction: false,
    handler: async (context, { body }) => previewTemplate(context, body.template),
  }),
  defineRoute({
    operationId: 'previewReminder',
    method: 'get',
    path: '/students/{id}/reminders/preview',
    permission: 'messages.manage',
    query: reminderPayerSchema,
    response: reminderPreviewSchema,
    handler: (context, { params, query }) => previewManualReminder(context, params.id, query.payerId),
  }),
  defineRoute({
    operationId: 'sendReminder',
    method: 'post',
    path: '/students/{id}/reminders',
    permission: 'messages.manage',
    body: reminderPayerSchema,
    response: manualReminderSchema,
    status: 201,
    handler: (context, { params, body }) => sendManualReminder(context, params.id, body.payerId),
  }),
];
