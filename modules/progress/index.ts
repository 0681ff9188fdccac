export { SkillSummary } from './components/SkillSummary';
