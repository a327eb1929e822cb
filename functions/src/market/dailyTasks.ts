import type { DailyTask } from '../common/services';

export const marketDailyTasks: DailyTask[] = [];
