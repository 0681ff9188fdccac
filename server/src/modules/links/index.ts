export {
  countPrivateLinks,
  createPrivateLink,
  deleteExpiredPrivateLinks,
  findPrivateLink,
  revokePrivateLinks,
  revokeUserLinks,
} from './queries.js';
