import type { Point } from '../schemas/common.schema';

export interface Stop {
  address?: string;
  lat: number | null;
  lng: number | null;
}

/** Whole minutes of driving, or null where that is unknown. */
export type DriveTime = (from: Stop, to: Stop) => number | null;

/** Two houses in one ZIP code share its centre, but are still some way apart. */
export const MIN_ZIP_LEG_MINUTES = 10;

const EARTH_RADIUS_KM = 6371;
const ROAD_PER_STRAIGHT_LINE = 1.4;
const STREET_KMH = 25;
const HIGHWAY_KMH = 100;
/** The trip whose average speed is halfway between the two. */
const MIDDLING_TRIP_KM = 25;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

function straightLineKm(from: Point, to: Point) {
  const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
  const share = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(share, 1)));
}

export function estimateDrive(from: Point, to: Point) {
  const km = straightLineKm(from, to) * ROAD_PER_STRAIGHT_LINE;
  const kmh = STREET_KMH + ((HIGHWAY_KMH - STREET_KMH) * km) / (km + MIDDLING_TRIP_KM);
  return Math.ceil((km / kmh) * 60);
}

const UNIT_NUMBER = /(?:#|\b(?:apt|unit|suite|ste|lot|box)\b\.?) ?\d+/gi;
// A house number has its street after it.
const ZIP_CODE = /[\s,](\d{5})(?:-\d{4})?\s*(?:$|[,.(]|USA|United States)/i;

export const zipCodeOf = (address: string) => ZIP_CODE.exec(address.replace(UNIT_NUMBER, ''))?.[1];
