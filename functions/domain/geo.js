import ngeohash from 'ngeohash';

const EARTH_RADIUS_KM = 6371;
const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
const GEOHASH_PRECISIONS = [3, 4, 5];
// 19 cells keep the search query under Firestore's limit of 100 filters in disjunctive normal form.
const MAX_CELL_COUNT = 19;
// Absorbs the error of treating a cell as a flat rectangle.
const RADIUS_MARGIN_FACTOR = 1.01;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

function clampValue(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Haversine distance between two `{ lat, lon }` points. */
export function getDistanceKm(from, to) {
  const latitudeTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  const cosineProduct = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + cosineProduct * longitudeTerm));
}

/** Returns the geohash of a point at each stored precision. */
export function getGeohashes({ lat, lon }) {
  return GEOHASH_PRECISIONS.map((precision) => ngeohash.encode(lat, lon, precision));
}

function listIntersectingCells(centre, radiusKm, precision) {
  const latitudeSpan = radiusKm / KM_PER_DEGREE;
  const longitudeSpan = latitudeSpan / Math.cos(convertToRadians(centre.lat));
  const boundingBoxCells = ngeohash.bboxes(
    centre.lat - latitudeSpan,
    centre.lon - longitudeSpan,
    centre.lat + latitudeSpan,
    centre.lon + longitudeSpan,
    precision,
  );
  return boundingBoxCells.filter((cell) => {
    const [minLat, minLon, maxLat, maxLon] = ngeohash.decode_bbox(cell);
    const nearestPoint = { lat: clampValue(centre.lat, minLat, maxLat), lon: clampValue(centre.lon, minLon, maxLon) };
    return getDistanceKm(centre, nearestPoint) <= radiusKm;
  });
}

/** Returns the cells that cover a circle, at the finest stored precision that needs at most 19. */
export function getCoveringCells(centre, radiusKm) {
  let coveringCells = [];
  for (const precision of GEOHASH_PRECISIONS) {
    const cells = listIntersectingCells(centre, radiusKm * RADIUS_MARGIN_FACTOR, precision);
    if (cells.length > MAX_CELL_COUNT) {
      break;
    }
    coveringCells = cells;
  }
  return coveringCells;
}
