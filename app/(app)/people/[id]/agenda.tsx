export { TeacherAgendaScreen as default } from '@/modules/calendar/screens/TeacherAgendaScreen';
