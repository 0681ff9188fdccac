export { NewAnnouncementScreen as default } from '@/modules/announcements/screens/NewAnnouncementScreen';
