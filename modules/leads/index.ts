export { getSourceLabel } from './leadSources';
export { colorByStage, leadStages, type LeadStage } from './leadStages';
export { BookTrialRow } from './components/trials/BookTrialRow';
export { describeLearner } from './describeLearner';
export { useTrialActions } from './hooks/useTrialActions';
