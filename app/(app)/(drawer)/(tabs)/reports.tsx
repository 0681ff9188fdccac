export { ReportsScreen as default } from '@/modules/reports/screens/ReportsScreen';
