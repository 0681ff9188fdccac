export { firstPaymentInputSchema, firstPaymentSchema } from './firstPaymentSchemas.js';
export { settleFirstPayment } from './firstPaymentService.js';
export { calculateOffer, previewEnrolment } from './offerService.js';
export { createEnrolmentSchema, enrolmentPreviewSchema } from './schemas.js';
export { createEnrolment } from './service.js';
