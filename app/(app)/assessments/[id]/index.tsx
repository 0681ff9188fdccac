export { ScoreSheetScreen as default } from '@/modules/grades/screens/ScoreSheetScreen';
