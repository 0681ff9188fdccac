export { ActivityRow } from './components/ActivityRow';
