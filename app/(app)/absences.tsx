export { AbsencesScreen as default } from '@/modules/absences/screens/AbsencesScreen';
