import type { DailyTask } from '../common/services';

export const housingDailyTasks: DailyTask[] = [];
