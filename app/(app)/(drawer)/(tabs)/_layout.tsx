export { TabsLayout as default } from '@/modules/composite/navigation/layouts/TabsLayout';
