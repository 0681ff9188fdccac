export { ConnectionNotice } from './components/ConnectionNotice';
export { CopyableText } from './components/CopyableText';
export { MessageBubble } from './components/MessageBubble';
export { ResendButton } from './components/ResendButton';
