export { AnnouncementsScreen as default } from '@/modules/announcements/screens/AnnouncementsScreen';
