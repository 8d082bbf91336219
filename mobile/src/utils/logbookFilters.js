// The server's logbook filters, for the entries that are cached on the phone.

export const EMPTY_FILTERS = { search: '', colour: [], startDate: null, endDate: null };

// PostgreSQL's unaccent also folds these characters, which have no Unicode decomposition.
const FOLDED_CHARACTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
};

function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => FOLDED_CHARACTERS[character] ?? character);
}

export function hasActiveFilter({ search, colour, startDate, endDate }) {
  return Boolean(search || colour.length > 0 || startDate || endDate);
}

export function filterLogEntries(entries, { search, colour, startDate, endDate }) {
  const words = normalizeSearchText(search).split(/\s+/);
  return entries.filter((entry) => {
    const text = normalizeSearchText(`${entry.title} ${entry.body}`);
    return (
      words.every((word) => text.includes(word)) &&
      (colour.length === 0 || colour.includes(entry.colour)) &&
      (!startDate || entry.date >= startDate) &&
      (!endDate || entry.date <= endDate)
    );
  });
}
