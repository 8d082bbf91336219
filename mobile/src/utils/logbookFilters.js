// The server's logbook filters, for the entries that are cached on the phone.
import { containsSearchText } from './search';

export const EMPTY_FILTERS = { search: '', colour: [], startDate: null, endDate: null };

export function hasActiveFilter({ search, colour, startDate, endDate }) {
  return Boolean(search || colour.length > 0 || startDate || endDate);
}

export function filterLogEntries(entries, { search, colour, startDate, endDate }) {
  return entries.filter(
    (entry) =>
      containsSearchText(`${entry.title} ${entry.body}`, search) &&
      (colour.length === 0 || colour.includes(entry.colour)) &&
      (!startDate || entry.date >= startDate) &&
      (!endDate || entry.date <= endDate),
  );
}
