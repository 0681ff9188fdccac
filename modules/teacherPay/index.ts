export { TeacherPayRow } from './components/TeacherPayRow';
