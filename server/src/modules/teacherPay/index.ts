export { assertStatementsMergeable } from './approvalService.js';
export { lessonPay } from './lessonPayQueries.js';
