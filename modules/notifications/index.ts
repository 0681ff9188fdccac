export { ChangeNotice } from './components/ChangeNotice';
export { NotificationRow } from './components/NotificationRow';
export { NotificationsButton } from './components/NotificationsButton';
export { useMarkRecordRead } from './hooks/useMarkRead';
