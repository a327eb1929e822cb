export { ChatsScreen } from './ChatsScreen';
export { ChatThreadScreen } from './ChatThreadScreen';
