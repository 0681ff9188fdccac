export { NewLeadScreen as default } from '@/modules/leads/screens/NewLeadScreen';
