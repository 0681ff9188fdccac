export { AvailabilityScreen as default } from '@/modules/hourPackages/screens/AvailabilityScreen';
