export { runDailyCleanup } from './runDailyCleanup';
