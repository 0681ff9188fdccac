export { AccountDetailScreen as default } from '@/modules/accounts/screens/AccountDetailScreen';
