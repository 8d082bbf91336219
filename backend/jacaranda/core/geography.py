from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_METERS = 6_371_000

Coordinates = tuple[float, float]


def calculate_distance_meters(origin: Coordinates, destination: Coordinates) -> int:
    """Return the haversine distance between two (latitude, longitude) pairs."""
    lat1, lng1, lat2, lng2 = map(radians, (*origin, *destination))
    haversine = sin((lat2 - lat1) / 2) ** 2 + cos(lat1) * cos(lat2) * sin((lng2 - lng1) / 2) ** 2
    return round(2 * EARTH_RADIUS_METERS * asin(sqrt(min(haversine, 1))))
