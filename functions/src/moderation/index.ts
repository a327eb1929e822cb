export { getOwnCase, submitAppeal } from './appeals';
export { blockUser, unblockUser } from './blocks';
export { onCaseWritten, onReportResolved } from './caseNotifications';
export { decideCase } from './decideCase';
export { getEvidenceUrls } from './evidence';
export { onReportCreated } from './onReportCreated';
export { onUserRestricted } from './onUserRestricted';
