import ngeohash from 'ngeohash';

const EARTH_RADIUS_KM = 6371;
const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
const GEOHASH_PRECISIONS = [3, 4, 5];
// The longest cell list that firestore.rules accepts in a document.
const MAX_STORED_CELL_COUNT = 19;
// Absorbs the error of treating a cell or a bounding box as a flat rectangle.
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

/** Returns `{ minLat, minLon, maxLat, maxLon }`, which contains the whole circle. */
export function getBoundingBox({ lat, lon }, radiusKm) {
  const latitudeSpan = (radiusKm * RADIUS_MARGIN_FACTOR) / KM_PER_DEGREE;
  const longitudeSpan = latitudeSpan / Math.cos(convertToRadians(lat));
  return {
    minLat: lat - latitudeSpan,
    minLon: lon - longitudeSpan,
    maxLat: lat + latitudeSpan,
    maxLon: lon + longitudeSpan,
  };
}

function listIntersectingCells(centre, radiusKm, precision) {
  const box = getBoundingBox(centre, radiusKm);
  return ngeohash.bboxes(box.minLat, box.minLon, box.maxLat, box.maxLon, precision).filter((cell) => {
    const [minLat, minLon, maxLat, maxLon] = ngeohash.decode_bbox(cell);
    const nearestPoint = { lat: clampValue(centre.lat, minLat, maxLat), lon: clampValue(centre.lon, minLon, maxLon) };
    return getDistanceKm(centre, nearestPoint) <= radiusKm * RADIUS_MARGIN_FACTOR;
  });
}

/** Returns the cells that cover a circle, at the finest stored precision that needs at most `maxCellCount`. */
export function getCoveringCells(centre, radiusKm, maxCellCount = MAX_STORED_CELL_COUNT) {
  let coveringCells = [];
  for (const precision of GEOHASH_PRECISIONS) {
    const cells = listIntersectingCells(centre, radiusKm, precision);
    if (cells.length > maxCellCount) {
      break;
    }
    coveringCells = cells;
  }
  return coveringCells;
}
