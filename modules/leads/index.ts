export { getSourceLabel } from './leadSources';
export { colorByStage, leadStages, type LeadStage } from './leadStages';
