export { matchAwaitingFranchisor } from './queries.js';
