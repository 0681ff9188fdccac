export { NewTaskScreen as default } from '@/modules/tasks/screens/NewTaskScreen';
