export { PortalTranscriptScreen as default } from '@/modules/composite/portal/screens/PortalTranscriptScreen';
