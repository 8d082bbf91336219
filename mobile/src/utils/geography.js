const EARTH_RADIUS_METERS = 6_371_000;

export const CHECK_IN_RADIUS_METERS = 150;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance between two `{lat, lng}` positions, as the server computes it. */
export function calculateDistanceMeters(origin, destination) {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1))));
}

/** The offset of `position` from `origin` on a flat map, which holds over a few kilometres. */
export function calculateOffsetMeters(origin, position) {
  const eastRadians = toRadians(position.lng - origin.lng) * Math.cos(toRadians(origin.lat));
  return {
    east: eastRadians * EARTH_RADIUS_METERS,
    north: toRadians(position.lat - origin.lat) * EARTH_RADIUS_METERS,
  };
}
