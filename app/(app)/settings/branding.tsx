export { BrandingScreen as default } from '@/modules/branding/screens/BrandingScreen';
