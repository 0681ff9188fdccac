export { YourDataScreen as default } from '@/modules/privacy/screens/YourDataScreen';
