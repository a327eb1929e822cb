export { BoardScreen } from './BoardScreen';
export { BoardsScreen } from './BoardsScreen';
export { HubPostScreen } from './HubPostScreen';
export { HubScreen } from './HubScreen';
export { NewAnnouncementScreen } from './NewAnnouncementScreen';
export { NewBoardPostScreen } from './NewBoardPostScreen';
export { VerifyEmailScreen } from './VerifyEmailScreen';
