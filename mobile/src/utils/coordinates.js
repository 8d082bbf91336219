const DECIMAL = String.raw`(-?\d{1,3}[.,]\d+)`;
const DEGREES = String.raw`(\d{1,3}(?:[.,]\d+)?)\s*[°º]\s*(?:(\d+(?:[.,]\d+)?)\s*['′’]\s*)?(?:(\d+(?:[.,]\d+)?)\s*(?:["″”]|'')\s*)?`;

// In order of preference: a link's marker is more exact than the centre of its view.
const DECIMAL_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `(?:[?&](?:q|query|ll|coordinate)=|geo:)${DECIMAL},[ +]?${DECIMAL}`,
  `(?:@|/search/|/place/)${DECIMAL},[ +]?${DECIMAL}`,
  `#map=\\d+/${DECIMAL}/${DECIMAL}`,
  `^\\(?${DECIMAL}(?:\\s*[,;]\\s*|\\s+)${DECIMAL}\\)?$`,
].map((source) => new RegExp(source));
const COMPASS_PATTERN = new RegExp(`^${DEGREES}([NS])[\\s,;]*${DEGREES}([EW])$`, 'i');

function parseDecimal(text = '0') {
  return Number(text.replace(',', '.'));
}

function parseCompassAngle([degrees, minutes, seconds, hemisphere]) {
  const angle = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -angle : angle;
}

function findAngles(text) {
  const compassMatch = text.match(COMPASS_PATTERN);
  if (compassMatch) return [compassMatch.slice(1, 5), compassMatch.slice(5)].map(parseCompassAngle);
  const decimalMatch = DECIMAL_PATTERNS.map((pattern) => text.match(pattern)).find(Boolean);
  return decimalMatch?.slice(1).map(parseDecimal) ?? [];
}

/** Returns the `{lat, lng}` in pasted coordinates or a map link, or null if it holds none. */
export function parseCoordinates(text) {
  const [lat, lng] = findAngles(text.trim().replace(/[−–]/g, '-').replace(/%2C/gi, ','));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
