import { defineRoute } from '../../http/defineRoute.js';
import { getIntegrations } from './integrationService.js';
import { integrationsSchema, settingsSchema, updateSettingsSchema } from './schemas.js';
import { getSettings, updateSettings } from './service.js';

export const settingsRoutes = [
  defineRoute({
    operationId: 'getSettings',
    method: 'get',
    path: '/settings',
    permission: 'settings.manage',
    response: settingsSchema,
    handler: (context) => getSettings(context),
  }),
  defineRoute({
    operationId: 'updateSettings',
    method: 'patch',
    path: '/settings',
    permission: 'settings.manage',
    body: updateSettingsSchema,
    response: settingsSchema,
    handler: (context, { body }) => updateSettings(context, body),
  }),
  defineRoute({
    operationId: 'getIntegrations',
    method: 'get',
    path: '/settings/integrations',
    permission: 'settings.manage',
    response: integrationsSchema,
    handler: (context) => getIntegrations(context),
  }),
];
