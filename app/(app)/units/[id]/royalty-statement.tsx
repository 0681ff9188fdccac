export { RoyaltyStatementScreen as default } from '@/modules/royalties/screens/RoyaltyStatementScreen';
