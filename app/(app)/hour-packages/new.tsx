export { SellPackageScreen as default } from '@/modules/hourPackages/screens/SellPackageScreen';
