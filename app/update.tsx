export { UpdateRequiredScreen as default } from '@/modules/auth/screens/UpdateRequiredScreen';
