export { UnitsScreen as default } from '@/modules/composite/network/screens/UnitsScreen';
