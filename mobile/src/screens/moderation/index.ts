export { BlockedUsersScreen } from './BlockedUsersScreen';
export { CaseScreen } from './CaseScreen';
export { ModerationQueueScreen } from './ModerationQueueScreen';
export { OwnCaseScreen } from './OwnCaseScreen';
export { OwnReportScreen } from './OwnReportScreen';
