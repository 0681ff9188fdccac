export { lessonPay } from './lessonPayQueries.js';
