// A calendar date is a 'YYYY-MM-DD' string and never passes through a time zone.
// An instant is an ISO 8601 string or a Date. Business days are those of Spain.

const BUSINESS_TIME_ZONE = 'Europe/Madrid';
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const businessFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: BUSINESS_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** Returns the `date` and 'HH:mm' `time` that clocks in Spain show at `instant`. */
export function getBusinessDateTime(instant) {
  const text = businessFormat.format(new Date(instant));
  const [day, month, year, hour, minute] = text.match(/\d+/g);
  // Hermes can ignore `hourCycle`: Android writes midnight as 24, and iOS may use am and pm.
  const hourOfDay = /[ap]m/i.test(text) ? (hour % 12) + (/pm/i.test(text) ? 12 : 0) : hour % 24;
  const time = `${String(hourOfDay).padStart(2, '0')}:${minute}`;
  return { date: `${year}-${month}-${day}`, time };
}

export function getBusinessDate(instant = new Date()) {
  return getBusinessDateTime(instant).date;
}

function getBusinessOffsetMs(instant) {
  const { date, time } = getBusinessDateTime(instant);
  const wholeMinuteMs = Math.floor(new Date(instant).getTime() / MINUTE_MS) * MINUTE_MS;
  return Date.parse(`${date}T${time}Z`) - wholeMinuteMs;
}

/** Returns the instant at which clocks in Spain show `time` ('HH:mm') on `date`. */
export function toBusinessInstant(date, time) {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const estimateMs = wallClockMs - getBusinessOffsetMs(wallClockMs);
  return new Date(wallClockMs - getBusinessOffsetMs(estimateMs)).toISOString();
}

export function isPhoneOnBusinessTime(instant) {
  return -new Date(instant).getTimezoneOffset() * MINUTE_MS === getBusinessOffsetMs(instant);
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return Math.round((Date.parse(endDate) - Date.parse(startDate)) / DAY_MS);
}
