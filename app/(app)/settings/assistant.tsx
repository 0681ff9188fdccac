export { AssistantScreen as default } from '@/modules/assistant/screens/AssistantScreen';
