import type { DailyTask } from '../common/services';

export const moderationDailyTasks: DailyTask[] = [];
