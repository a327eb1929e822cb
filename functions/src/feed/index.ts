export { createFlash, getServerTime } from './flashCallables';
export { onCommentWritten, onLikeWritten, onPostWritten } from './postTriggers';
