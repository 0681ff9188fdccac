export { HomeworkRow } from './components/HomeworkRow';
export { HomeworkSection } from './components/HomeworkSection';
export { useDueLabel } from './useDueLabel';
