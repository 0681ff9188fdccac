export {
  createPrivateLink,
  deleteExpiredPrivateLinks,
  findPrivateLink,
  revokePrivateLinks,
} from './queries.js';
