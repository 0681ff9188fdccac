export { MaterialScreen as default } from '@/modules/inventory/screens/MaterialScreen';
