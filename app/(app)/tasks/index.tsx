export { TasksScreen as default } from '@/modules/tasks/screens/TasksScreen';
