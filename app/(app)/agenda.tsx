export { FamilyAgendaScreen as default } from '@/modules/composite/portal/screens/FamilyAgendaScreen';
