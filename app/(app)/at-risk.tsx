export { AtRiskScreen as default } from '@/modules/reports/screens/AtRiskScreen';
