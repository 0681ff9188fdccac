export { BankStatementsScreen as default } from '@/modules/bankStatements/screens/BankStatementsScreen';
