import { platformCalendar } from './clock';

const MONDAY = 1;

/** Sunday is 0. Hermes knows nothing of weeks, so the platform is asked; Expo Go cannot be. */
export const firstWeekday = () => platformCalendar?.firstWeekday() ?? MONDAY;
