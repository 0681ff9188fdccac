export { EditTaskScreen as default } from '@/modules/tasks/screens/EditTaskScreen';
