export { TeacherAgendaScreen as default } from '@/modules/classes/screens/TeacherAgendaScreen';
