export { PortalTranscriptScreen as default } from '@/modules/portal/screens/PortalTranscriptScreen';
