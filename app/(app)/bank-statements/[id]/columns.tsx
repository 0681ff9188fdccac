export { StatementColumnsScreen as default } from '@/modules/bankStatements/screens/StatementColumnsScreen';
