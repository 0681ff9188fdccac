export { LeadTaskSection, TaskSection } from './components/TaskSection';
