export { UsersScreen as default } from '@/modules/users/screens/UsersScreen';
