export { NoticePeriodScreen as default } from '@/modules/hourPackages/screens/NoticePeriodScreen';
