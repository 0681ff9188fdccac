export {
  findSenderContacts,
  mergeConversations,
  replaceUserId,
  type Contact,
} from './conversations/conversationQueries.js';
export {
  addInboundMessage,
  addMessage,
  getContact,
  getSentTime,
  markMessageAnswered,
  openReplyWindow,
  publishConversationChanges,
  resolveConversation,
} from './conversations/conversationService.js';
export { applyMessageRevision } from './conversations/revisionService.js';
export { isStartCommand, isStopCommand } from './consentCommands.js';
export { deliverContactMessage } from './contactDelivery.js';
export { mediaTypeByAttachmentKind } from './conversations/mediaService.js';
export {
  countMessagesToday,
  findConversationMessage,
  markMessagesRead,
  updateConversationMessages,
} from './conversations/messageQueries.js';
export {
  getReplyWindowEnd,
  isReplyWindowOpen,
  resolveContactRecipient,
} from './conversations/replyWindow.js';
export { deliverMessage, type PreparedAttempt } from './deliveryService.js';
export { matchOpenFailure } from './failureQueries.js';
export { dismissMessages, requeueMessages, supersedeMessages } from './failureService.js';
export { getHandoverTaskKey } from './failureTasks.js';
export { getDeliveryJob } from './jobs.js';
export type {
  DeliveryPayload,
  InboundMessage,
  NumberChange,
  SenderEvent,
  UserIdChange,
  WithUnitId,
} from './jobs.js';
export type { MessageRow, NewMessage } from './queries.js';
export { failureReasonSchema, messageStatusSchema, outboundMessageSchema } from './schemas.js';
export {
  defineTemplate,
  getReplyOpenerTemplate,
  MAX_REPLY_OPENER_TEXT_LENGTH,
  renderReplyOpener,
  renderTemplate,
  toTemplateLanguageCode,
  type TemplateDefinition,
} from './templates.js';
export { canSendMessages, createMessage, createMessages, queueReply } from './service.js';
export { deleteExpiredInboundMessages } from './webhookQueries.js';
export { claimInboundMessage } from './webhookService.js';
