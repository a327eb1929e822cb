import type { DailyTask } from '../common/services';
import { processStaleListings } from './processStaleListings';
import { updateRentStatistics } from './updateRentStatistics';

/** In this order, so that the statistics exclude the listings that were just closed. */
export const housingDailyTasks: DailyTask[] = [processStaleListings, updateRentStatistics];
