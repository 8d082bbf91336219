import { addDays } from '../../../utils/dates';

export const DAYS_PER_WEEK = 7;

/** Returns 0 for a Monday and 6 for a Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

export function getWeekStart(date) {
  return addDays(date, -getWeekdayIndex(date));
}
