export { getNetworkRoyalties } from './readService.js';
