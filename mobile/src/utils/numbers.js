// Numbers as people type them, with a decimal comma or point.

const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;
// Digits, grouped in threes or not, then up to two decimals. Groups count only before decimals,
// because "1.234" alone can mean either.
const PLAIN_AMOUNT_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const GROUPED_AMOUNT_PATTERN = /^(\d{1,3}(?:\.\d{3})+(?=,)|\d{1,3}(?:,\d{3})+(?=\.))[.,](\d{1,2})$/;

/** Returns the number in `text`, or null. */
export function parseDecimal(text) {
  const number = text.replace(/[\s%]/g, '').replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(number) ? Number(number) : null;
}

/** Returns the amount of euros in `text` as cents, or null. */
export function parseCents(text) {
  const amount = text.replace(/[\s€]/g, '');
  const match = PLAIN_AMOUNT_PATTERN.exec(amount) ?? GROUPED_AMOUNT_PATTERN.exec(amount);
  if (!match || !/\d/.test(amount)) return null;
  const [, euros, fraction = ''] = match;
  return Number(euros.replace(/\D/g, '') + fraction.padEnd(2, '0'));
}

/** The text that an amount field starts with. */
export function formatCentsInput(cents, language) {
  if (cents === null || cents === undefined) return '';
  const options = { minimumFractionDigits: 2, useGrouping: false };
  return new Intl.NumberFormat(language, options).format(cents / 100);
}
