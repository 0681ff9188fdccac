export { BankStatementScreen as default } from '@/modules/bankStatements/screens/BankStatementScreen';
