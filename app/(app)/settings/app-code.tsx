export { AppCodeScreen as default } from '@/modules/branding/screens/AppCodeScreen';
