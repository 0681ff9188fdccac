export { AppLayout as default } from '@/modules/composite/navigation/layouts/AppLayout';

export const unstable_settings = { anchor: '(drawer)' };
