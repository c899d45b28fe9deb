export { ChatScreen as default } from '../src/features/chat/ChatScreen';
