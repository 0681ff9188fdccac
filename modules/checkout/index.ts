export { TransferNotices } from './components/TransferNotices';
