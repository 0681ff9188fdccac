export { MakeUpSettingsScreen as default } from '@/modules/absences/screens/MakeUpSettingsScreen';
