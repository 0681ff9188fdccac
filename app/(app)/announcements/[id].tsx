export { AnnouncementScreen as default } from '@/modules/announcements/screens/AnnouncementScreen';
