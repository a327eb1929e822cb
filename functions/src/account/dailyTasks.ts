import type { DailyTask } from '../common/services';
import { resumeAccountDeletions } from './deletionJob';

export const accountDailyTasks: DailyTask[] = [resumeAccountDeletions];
