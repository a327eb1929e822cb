export { FeedScreen } from './FeedScreen';
export { FlashViewerScreen } from './FlashViewerScreen';
export { NewPostScreen } from './NewPostScreen';
export { PostDetailScreen } from './PostDetailScreen';
