export { ScorecardRecordsScreen as default } from '@/modules/scorecard/screens/ScorecardRecordsScreen';
