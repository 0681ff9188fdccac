export { PortalInvoicesScreen as default } from '@/modules/composite/portal/screens/PortalInvoicesScreen';
