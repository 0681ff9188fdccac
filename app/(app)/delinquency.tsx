export { DelinquencyScreen as default } from '@/modules/finance/screens/DelinquencyScreen';
