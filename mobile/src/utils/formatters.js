import {
  countDaysBetween,
  getBusinessDate,
  getBusinessDateTime,
  isPhoneOnBusinessTime,
  MINUTE_MS,
} from './dates';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'short' },
  month: { month: 'long', year: 'numeric' },
};
const CALENDAR_DATE_LENGTH = 'YYYY-MM-DD'.length;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Returns the formatters of `language`. `t` must translate into the same language. */
export function createFormatters(language, t) {
  const locale = language === 'en' ? 'en-GB' : language;
  const currencyOptions = { style: 'currency', currency: 'EUR' };
  const exactAmountFormat = new Intl.NumberFormat(locale, currencyOptions);
  const wholeAmountFormat = new Intl.NumberFormat(locale, {
    ...currencyOptions,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const dateFormats = Object.fromEntries(
    Object.entries(DATE_STYLES).map(([style, options]) => [
      style,
      new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }),
    ]),
  );

  /** `value` is a calendar date, or an instant, which is taken to its day in Spain. */
  function formatDate(value, style = 'long') {
    const date = value.length === CALENDAR_DATE_LENGTH ? value : getBusinessDate(value);
    return dateFormats[style].format(new Date(date));
  }

  function formatClockTime(instant) {
    return getBusinessDateTime(instant).time;
  }

  function formatTime(instant) {
    const time = formatClockTime(instant);
    return isPhoneOnBusinessTime(instant) ? time : t('common.spanishTime', { time });
  }

  function formatDuration(seconds) {
    const totalMinutes = Math.round(seconds / 60);
    const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
    return t(parts.hours ? 'common.duration.hours' : 'common.duration.minutes', parts);
  }

  function formatAge(instant, now = Date.now()) {
    const minutes = Math.floor((now - new Date(instant).getTime()) / MINUTE_MS);
    if (minutes < 1) return t('common.age.now');
    if (minutes < 60) return t('common.age.minutes', { minutes });
    if (minutes < 24 * 60) return t('common.age.hours', { hours: Math.floor(minutes / 60) });
    const count = countDaysBetween(getBusinessDate(instant), getBusinessDate(now));
    return t('common.age.days', { count });
  }

  return {
    formatCents: (cents) => exactAmountFormat.format(cents / 100),
    /** Leaves out the decimals of a whole amount. */
    formatPrice: (cents) =>
      (cents % 100 ? exactAmountFormat : wholeAmountFormat).format(cents / 100),
    formatNumber: (value) => numberFormat.format(value),
    formatDate,
    formatClockTime,
    formatTime,
    formatDateTime: (instant, style = 'weekdayShort') =>
      `${formatDate(instant, style)}, ${formatTime(instant)}`,
    formatDuration,
    formatAge,
    formatDistance: (meters) =>
      meters < 1000 ? `${Math.round(meters)} m` : `${numberFormat.format(meters / 1000)} km`,
    formatBytes: (bytes) =>
      bytes < MEGABYTE
        ? `${Math.ceil(bytes / KILOBYTE)} KB`
        : `${numberFormat.format(bytes / MEGABYTE)} MB`,
  };
}

export function getFirstName(name) {
  return name.split(' ')[0];
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}
