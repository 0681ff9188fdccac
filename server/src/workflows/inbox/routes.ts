import { defineRoute, fileResponseSchema } from '../../http/defineRoute.js';
import { getUploadedFile } from '../../http/requestInput.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { readAttachment } from '../../modules/files/index.js';
import {
  getConversation,
  getInboxCounts,
  listContacts,
  listConversations,
  markConversationHandled,
  markConversationRead,
} from './conversationService.js';
import { listMessages, openMessageFile, sendMessage } from './messageService.js';
import {
  contactQuerySchema,
  contactSchema,
  conversationMessageSchema,
  conversationQuerySchema,
  conversationSchema,
  conversationSummarySchema,
  inboxCountsSchema,
  sendAttachmentSchema,
  sendMessageSchema,
} from './schemas.js';

export const inboxRoutes = [
  defineRoute({
    operationId: 'listConversations',
    method: 'get',
    path: '/conversations',
    permission: 'conversations.use',
    query: conversationQuerySchema,
    response: createPageSchema(conversationSummarySchema),
    handler: (context, { query }) => listConversations(context, query),
  }),
  defineRoute({
    operationId: 'getInboxCounts',
    method: 'get',
    path: '/conversations/counts',
    permission: 'conversations.use',
    response: inboxCountsSchema,
    handler: (context) => getInboxCounts(context),
  }),
  defineRoute({
    operationId: 'listContacts',
    method: 'get',
    path: '/conversations/contacts',
    permission: 'messages.manage',
    query: contactQuerySchema,
    response: createPageSchema(contactSchema),
    handler: (context, { query }) => listContacts(context, query),
  }),
  defineRoute({
    operationId: 'getConversation',
    method: 'get',
    path: '/conversations/{id}',
    permission: 'conversations.use',
    response: conversationSchema,
    handler: (context, { params }) => getConversation(context, params.id),
  }),
  defineRoute({
    operationId: 'markConversationRead',
    method: 'post',
    path: '/conversations/{id}/read',
    permission: 'conversations.use',
    handler: (context, { params }) => markConversationRead(context, params.id),
  }),
  defineRoute({
    operationId: 'markConversationHandled',
    method: 'post',
    path: '/conversations/{id}/handled',
    permission: 'messages.manage',
    handler: (context, { params }) => markConversationHandled(context, params.id),
  }),
  defineRoute({
    operationId: 'listConversationMessages',
    method: 'get',
    path: '/conversations/{id}/messages',
    permission: 'conversations.use',
    query: pageQuerySchema,
    response: createPageSchema(conversationMessageSchema),
    handler: (context, { params, query }) => listMessages(context, params.id, query),
  }),
  defineRoute({
    operationId: 'sendConversationMessage',
    method: 'post',
    path: '/conversations/{id}/messages',
    permission: 'conversations.use',
    body: sendMessageSchema,
    response: conversationMessageSchema,
    status: 201,
    handler: (context, { params, body }) => sendMessage(context, params.id, body),
  }),
  defineRoute({
    operationId: 'sendConversationAttachment',
    method: 'post',
    path: '/conversations/{id}/attachments',
    permission: 'conversations.use',
    upload: true,
    rateLimit: 'upload',
    body: sendAttachmentSchema,
    response: conversationMessageSchema,
    status: 201,
    prepare: (context, { request }) =>
      readAttachment(context, getUploadedFile(request), ['image', 'pdf', 'audio']),
    handler: (context, { params, body, prepared }) =>
      sendMessage(context, params.id, { ...body, text: '', attachment: prepared }),
  }),
  defineRoute({
    operationId: 'getConversationMessageFile',
    method: 'get',
    path: '/conversation-messages/{id}/file',
    permission: 'conversations.use',
    rateLimit: 'export',
    streamed: true,
    response: fileResponseSchema,
    handler: (context, { params }) => openMessageFile(context, params.id),
  }),
];
