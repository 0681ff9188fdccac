export { IssueAllSheet } from './components/IssueAllSheet';
export { RoyaltiesRow } from './components/RoyaltiesRow';
export { RoyaltyTotalCard } from './components/RoyaltyTotalCard';
export { StatementBadge } from './components/StatementBadge';
export { openStatement } from './openStatement';
