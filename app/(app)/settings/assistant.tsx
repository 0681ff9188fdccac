export { AssistantScreen as default } from '@/modules/leads/screens/AssistantScreen';
