// Euros with optional groups of three digits, then at most two decimals after a comma or point.
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)?(?:([.,])(\d{0,2}))?$/;

/** Returns the cents of a typed amount, or null if `text` is invalid or, like 1.234, ambiguous. */
export function parseCents(text) {
  const normalizedText = text.replace(/€|eur/gi, '').trim().replace(/\s/g, ' ');
  const [, euros, groupSeparator, decimalSeparator, decimals] =
    AMOUNT_PATTERN.exec(normalizedText) ?? [];
  if (!euros && !decimals) return null;
  if (groupSeparator && groupSeparator === decimalSeparator) return null;
  if (/^\d+[.,]\d{3}$/.test(normalizedText)) return null;
  return Number(`${euros ?? ''}${(decimals ?? '').padEnd(2, '0')}`.replace(/\D/g, ''));
}
