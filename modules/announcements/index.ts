export { AnnouncementsButton } from './components/AnnouncementsButton';
