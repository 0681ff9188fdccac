export { LeadDetailScreen as default } from '@/modules/leads/screens/LeadDetailScreen';
