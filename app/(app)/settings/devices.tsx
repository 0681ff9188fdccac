export { DevicesScreen as default } from '@/modules/security/screens/DevicesScreen';
