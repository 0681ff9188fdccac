export { ScorecardScreen as default } from '@/modules/scorecard/screens/ScorecardScreen';
