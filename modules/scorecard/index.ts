export { MonthButton } from './components/MonthButton';
export { ScorecardRow } from './components/ScorecardRow';
export { TargetsSheet } from './components/TargetsSheet';
export { openRecords, useMetricText, type MetricName } from './metrics';
