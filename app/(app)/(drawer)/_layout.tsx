export { DrawerLayout as default } from '@/modules/navigation/DrawerLayout';
