export { ProgressScreen as default } from '@/modules/progress/screens/ProgressScreen';
