// PostgreSQL's unaccent also folds these, which have no Unicode decomposition.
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
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^ -~]/g, (character) => FOLDED_CHARACTERS[character] ?? character);
}

/** True when `text` contains every word of `searchText`, ignoring case and accents. */
export function containsSearchText(text, searchText) {
  const normalizedText = normalizeSearchText(text);
  const words = normalizeSearchText(searchText).split(/\s+/);
  return words.every((word) => normalizedText.includes(word));
}
