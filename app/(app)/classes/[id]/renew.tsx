export { RenewClassScreen as default } from '@/modules/terms/screens/RenewClassScreen';
