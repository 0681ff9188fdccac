export { CloseClassScreen as default } from '@/modules/terms/screens/CloseClassScreen';
