// Numbers as people type them, with a decimal comma or point.

const DECIMAL_PATTERN = /^[-+]?(\d+\.?\d*|\.\d+)$/;

/** Returns the number in `text`, or null. */
export function parseDecimal(text) {
  const number = text.replace(/[\s%]/g, '').replace(',', '.').replace('−', '-');
  return DECIMAL_PATTERN.test(number) ? Number(number) : null;
}

/** The text that an amount field starts with. */
export function formatCentsInput(cents, language) {
  if (cents === null || cents === undefined) return '';
  const options = { minimumFractionDigits: 2, useGrouping: false };
  return new Intl.NumberFormat(language, options).format(cents / 100);
}
