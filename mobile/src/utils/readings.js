export const WATER_METER = 'water_meter';

/** Parses a reading as typed, with a decimal point or comma. Returns null for anything else. */
export function parseReadingValue(text) {
  const compactText = text.replace(/\s/g, '').replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(compactText) ? Number(compactText) : null;
}

/** Returns 'low', 'healthy' or 'high'. */
export function rateValue(value, { minimum, maximum }) {
  if (value < minimum) return 'low';
  return value > maximum ? 'high' : 'healthy';
}

/** The meter's healthy range bounds its daily consumption, which a first reading lacks. */
export function getRatedValue(reading) {
  return reading.kind === WATER_METER ? reading.litresPerDay : reading.value;
}

/** Returns a `rateValue` result, 'occupied' where a stay explains the value, or null without one. */
export function rateReading(reading, healthyRange) {
  const value = getRatedValue(reading);
  if (value === null || !healthyRange) return null;
  return reading.wasOccupied ? 'occupied' : rateValue(value, healthyRange);
}
