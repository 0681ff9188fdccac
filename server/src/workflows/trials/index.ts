export { bookTrial } from './bookingService.js';
export { processUnitTrials } from './scheduleService.js';
export { trialSchema, type Trial } from './schemas.js';
