export { CalendarFeedScreen as default } from '@/modules/calendarFeeds/screens/CalendarFeedScreen';
