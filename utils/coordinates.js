import { getDistance } from "geolib";

/** @typedef {{lat: number, lon: number}} Position */

// 50 steps per degree is a grid of 0.02°, about 2 km.
const GRID_STEPS_PER_DEGREE = 50;
const METERS_PER_MILE = 1609.344;

function roundDegrees(degrees) {
  return Math.round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE;
}

/** Returns the only form of the device's position that may be sent to the server. */
export function roundPosition({ lat, lon }) {
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

export function getDistanceMeters(from, to) {
  return getDistance({ lat: from.lat, lon: from.lon }, { lat: to.lat, lon: to.lon });
}

/** Returns a copy of `positions`, nearest to `origin` first. */
export function sortByDistance(positions, origin) {
  return [...positions].sort(
    (first, second) => getDistanceMeters(origin, first) - getDistanceMeters(origin, second),
  );
}

/** Formats a distance as "0.8 mi" or "24 mi", which reads the same in English and US Spanish. */
export function formatDistance(meters) {
  const miles = Math.max(meters / METERS_PER_MILE, 0.1);
  return `${miles.toFixed(miles < 10 ? 1 : 0)} mi`;
}
