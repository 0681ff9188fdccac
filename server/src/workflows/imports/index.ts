export { deleteExpiredImports } from './queries.js';
