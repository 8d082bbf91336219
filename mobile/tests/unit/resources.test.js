import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createI18n, NAMESPACES_BY_LANGUAGE } from '../../src/locales';
import { PALETTES, TONES } from '../../src/styles/tokens';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../..');
// These report a fault in the calling code, which the user sees as the general error.
const DEVELOPER_ERROR_CODES = ['idempotency_key_reused', 'invalid_cursor', 'scan_unavailable'];

function listMatches(directory, extension, pattern) {
  const root = path.join(REPOSITORY_DIRECTORY, directory);
  return readdirSync(root, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .flatMap((name) => [...readFileSync(path.join(root, name), 'utf8').matchAll(pattern)])
    .map((match) => match[1]);
}

/** Maps each key to the placeholders of its text. The `_one` form may leave out the count. */
function mapPlaceholders(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) => {
    if (typeof value !== 'string') return mapPlaceholders(value, `${prefix}${name}.`);
    const placeholders = new Set(value.match(/\{\{\w+\}\}/g));
    if (name.endsWith('_one')) placeholders.delete('{{count}}');
    return `${prefix}${name} ${[...placeholders].sort()}`;
  });
}

describe('texts', () => {
  const { en, ...translations } = NAMESPACES_BY_LANGUAGE;
  const i18n = createI18n('en');
  const isMissing = (key) => !i18n.exists(key) && !i18n.exists(key, { count: 1 });

  it.each(Object.keys(translations))('%s has the keys and placeholders of English', (language) => {
    expect(mapPlaceholders(translations[language]).sort()).toEqual(mapPlaceholders(en).sort());
  });

  it('has every key that the source names', () => {
    expect(listMatches('mobile/src', '.js', /\bt\(\s*'([\w.]+)'/g).filter(isMissing)).toEqual([]);
  });

  it("translates the server's error codes", () => {
    const pattern =
      /(?:Conflict|InvalidInput|TooLarge|Unavailable|Unauthenticated|Forbidden|RateLimit)Error\(\s*"(\w+)"/g;
    const codes = listMatches('backend/jacaranda', '.py', pattern).filter(
      (code) => !DEVELOPER_ERROR_CODES.includes(code),
    );

    expect(codes.filter((code) => isMissing(`errors.${code}`))).toEqual([]);
  });
});

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTES))('the %s palette', (_, palette) => {
  const textColors = ['textPrimary', 'textSecondary', ...TONES.map((tone) => `${tone}Foreground`)];
  const pairs = [
    ...textColors.flatMap((color) => [
      [color, 'background'],
      [color, 'surface'],
    ]),
    ...TONES.map((tone) => [`${tone}Foreground`, `${tone}Tint`]),
    ['textSecondary', 'brandTint'],
    ['onBrand', 'brand'],
    ['onBrand', 'brandDeep'],
  ];

  it.each(pairs)('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    const luminances = [foreground, background].map(
      (name) => calculateLuminance(palette[name]) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
