export { AtRiskScreen as default } from '@/modules/atRisk/screens/AtRiskScreen';
