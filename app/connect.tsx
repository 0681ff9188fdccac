export { ConnectScreen as default } from '@/modules/auth/screens/ConnectScreen';
