export { DrawerLayout as default } from '@/modules/composite/navigation/layouts/DrawerLayout';
