import { DAYS_PER_WEEK, getWeekdayIndex } from './weeks';
import { addDays, getBusinessDate, getBusinessDateTime, MINUTE_MS } from '../../../utils/dates';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const FRIDAY_INDEX = 4;

/**
 * The `{date, time}` that an assignment starts from: a visit's own `scheduledAt` while that is
 * ahead, the first half hour at least 30 minutes away for an emergency, else the next weekday.
 */
export function getDefaultVisitTime({ scheduledAt, urgency }, now = Date.now()) {
  if (Date.parse(scheduledAt) > now) return getBusinessDateTime(scheduledAt);
  if (urgency === 'emergency') {
    return getBusinessDateTime((Math.ceil(now / HALF_HOUR_MS) + 1) * HALF_HOUR_MS);
  }
  const today = getBusinessDate(now);
  const weekdayIndex = getWeekdayIndex(today);
  const dayCount = weekdayIndex < FRIDAY_INDEX ? 1 : DAYS_PER_WEEK - weekdayIndex;
  return { date: addDays(today, dayCount), time: '09:00' };
}
