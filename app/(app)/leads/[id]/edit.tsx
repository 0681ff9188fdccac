export { EditLeadScreen as default } from '@/modules/leads/screens/EditLeadScreen';
