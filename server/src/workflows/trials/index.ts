export { bookTrial } from './bookingService.js';
