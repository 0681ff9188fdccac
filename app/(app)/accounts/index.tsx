export { AccountsScreen as default } from '@/modules/accounts/screens/AccountsScreen';
