export { calculateOffer } from './offerService.js';
