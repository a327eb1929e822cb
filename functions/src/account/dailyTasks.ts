import type { DailyTask } from '../common/services';

export const accountDailyTasks: DailyTask[] = [];
