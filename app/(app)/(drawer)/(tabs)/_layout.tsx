export { TabsLayout as default } from '@/modules/navigation/TabsLayout';
