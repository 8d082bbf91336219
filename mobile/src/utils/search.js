function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when `text` contains every word of `searchText`, ignoring case and accents. */
export function containsSearchText(text, searchText) {
  const normalizedText = normalizeSearchText(text);
  const words = normalizeSearchText(searchText).split(/\s+/);
  return words.every((word) => normalizedText.includes(word));
}
