import { defineRoute } from '../../http/defineRoute.js';
import { whatsAppTemplatesSchema } from './schemas.js';
import { listWhatsAppTemplates } from './service.js';

export const whatsAppTemplateRoutes = [
  defineRoute({
    operationId: 'listWhatsAppTemplates',
    method: 'get',
    path: '/whatsapp-templates',
    permission: 'settings.manage',
    response: whatsAppTemplatesSchema,
    handler: (context) => listWhatsAppTemplates(context),
  }),
];
