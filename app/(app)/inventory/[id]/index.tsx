export { TitleScreen as default } from '@/modules/inventory/screens/TitleScreen';
