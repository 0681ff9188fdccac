export { LeadsScreen as default } from '@/modules/leads/screens/LeadsScreen';
