export { ScoreBadge } from './components/ScoreBadge';
export { StudentScores } from './components/transcript/StudentScores';
export { StudentTranscript } from './components/transcript/StudentTranscript';
