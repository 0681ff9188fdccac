export { UserDetailScreen as default } from '@/modules/users/screens/UserDetailScreen';
