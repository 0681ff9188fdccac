export { TransferNotice } from './components/TransferNotice';
