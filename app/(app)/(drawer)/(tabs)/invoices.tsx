export { PortalInvoicesScreen as default } from '@/modules/portal/screens/PortalInvoicesScreen';
