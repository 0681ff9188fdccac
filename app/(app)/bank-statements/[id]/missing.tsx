export { MissingTransfersScreen as default } from '@/modules/bankStatements/screens/MissingTransfersScreen';
