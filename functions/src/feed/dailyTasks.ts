import type { DailyTask } from '../common/services';

export const feedDailyTasks: DailyTask[] = [];
