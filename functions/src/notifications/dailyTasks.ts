import type { DailyTask } from '../common/services';

export const notificationDailyTasks: DailyTask[] = [];
