export { answerSelfServiceRequest } from './service.js';
