export { PackageScreen as default } from '@/modules/hourPackages/screens/PackageScreen';
