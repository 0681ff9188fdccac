export { EquivalentClassesScreen as default } from '@/modules/absences/screens/EquivalentClassesScreen';
