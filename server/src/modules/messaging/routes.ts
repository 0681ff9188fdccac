import { z } from 'zod';
import { definePublicRoute, defineRoute, fileResponseSchema, MEGABYTE } from '../../http/defineRoute.js';
import { createPageSchema } from '../../http/pagination.js';
import { resendFailedMessages, resendMessage, setMessageDismissed } from './failureService.js';
import {
  messageQuerySchema,
  outboundMessageSchema,
  subscriptionQuerySchema,
  whatsAppConnectionSchema,
} from './schemas.js';
import { getWhatsAppConnection, listMessages } from './service.js';
import { confirmSubscription, storeWebhookEvents, verifyWebhookSignature } from './webhookService.js';

export const messagingRoutes = [
  defineRoute({
    operationId: 'listMessages',
    method: 'get',
    path: '/messages',
    permission: 'messages.manage',
    query: messageQuerySchema,
    response: createPageSchema(outboundMessageSchema),
    handler: (context, { query }) => listMessages(context, query),
  }),
  defineRoute({
    operationId: 'resendFailedMessages',
    method: 'post',
    path: '/messages/resend',
    permission: 'messages.manage',
    response: z.object({ messageCount: z.number() }),
    handler: (context) => resendFailedMessages(context),
  }),
  defineRoute({
    operationId: 'resendMessage',
    method: 'post',
    path: '/messages/{id}/resend',
    permission: 'messages.manage',
    response: outboundMessageSchema,
    handler: (context, { params }) => resendMessage(context, params.id),
  }),
  defineRoute({
    operationId: 'updateMessage',
    method: 'patch',
    path: '/messages/{id}',
    permission: 'messages.manage',
    body: z.object({ isDismissed: z.boolean() }),
    response: outboundMessageSchema,
    handler: (context, { params, body }) => setMessageDismissed(context, params.id, body.isDismissed),
  }),
  defineRoute({
    operationId: 'getWhatsAppConnection',
    method: 'get',
    path: '/whatsapp-connection',
    permission: 'messages.manage',
    response: whatsAppConnectionSchema,
    handler: (context) => getWhatsAppConnection(context),
  }),
  definePublicRoute({
    operationId: 'confirmWhatsAppSubscription',
    method: 'get',
    path: '/webhooks/whatsapp',
    query: subscriptionQuerySchema,
    response: fileResponseSchema,
    handler: async (context, { query }) => confirmSubscription(context, query),
  }),
  definePublicRoute({
    operationId: 'receiveWhatsAppWebhook',
    method: 'post',
    path: '/webhooks/whatsapp',
    body: z.unknown(),
    // WhatsApp's bodies reach 3 MB.
    maxBodyBytes: 4 * MEGABYTE,
    verifyBody: (context, rawBody, request) =>
      verifyWebhookSignature(context, rawBody, request.get('X-Hub-Signature-256')),
    // WhatsApp repeats a delivery after any status but 200, so the route must have a response body.
    response: z.object({}),
    async handler(context, { body }) {
      await storeWebhookEvents(context, body);
      return {};
    },
  }),
];
