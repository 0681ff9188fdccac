export { leaveAllClasses } from './leavingService.js';
export { runWithResettlement } from './settlementService.js';
export { getTuitionValue, priceLessons } from './tuitionValue.js';
