export { ChatList } from './components/ChatList';
export { InboxButton } from './components/InboxButton';
export { MessageAttachment } from './components/MessageAttachment';
export { MessageComposer } from './components/MessageComposer';
export { useMarkRead } from './hooks/useMarkRead';
