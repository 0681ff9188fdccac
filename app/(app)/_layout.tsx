export { AppLayout as default } from '@/modules/navigation/AppLayout';

export const unstable_settings = { anchor: '(drawer)' };
