import { normalizeAzimuth, toDegrees, toRadians } from './angles';
import type { Line, Vector } from './types';

export function addVectors(a: Vector, b: Vector): Vector {
  return { east: a.east + b.east, north: a.north + b.north, up: a.up + b.up };
}

export function scaleVector(vector: Vector, factor: number): Vector {
  return { east: vector.east * factor, north: vector.north * factor, up: vector.up * factor };
}

export function negateVector(vector: Vector): Vector {
  return scaleVector(vector, -1);
}

export function computeDotProduct(a: Vector, b: Vector): number {
  return a.east * b.east + a.north * b.north + a.up * b.up;
}

export function computeCrossProduct(a: Vector, b: Vector): Vector {
  return {
    east: a.north * b.up - a.up * b.north,
    north: a.up * b.east - a.east * b.up,
    up: a.east * b.north - a.north * b.east,
  };
}

export function getMagnitude(vector: Vector): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

/** Returns null when the vector has no direction: its magnitude is about 0, or NaN. */
export function normalizeVector(vector: Vector): Vector | null {
  const magnitude = getMagnitude(vector);
  return magnitude > 1e-9 ? scaleVector(vector, 1 / magnitude) : null;
}

export function getAzimuth(vector: Vector): number {
  return normalizeAzimuth(toDegrees(Math.atan2(vector.east, vector.north)));
}

/** Returns the angle above the horizontal, in [-90, 90]. */
export function getElevation(vector: Vector): number {
  return toDegrees(Math.atan2(vector.up, Math.hypot(vector.east, vector.north)));
}

/** Returns the unit vector that points down the line. */
export function convertLineToVector({ trend, plunge }: Line): Vector {
  const trendRad = toRadians(trend);
  const plungeRad = toRadians(plunge);
  const horizontalLength = Math.cos(plungeRad);

  return {
    east: horizontalLength * Math.sin(trendRad),
    north: horizontalLength * Math.cos(trendRad),
    up: -Math.sin(plungeRad),
  };
}

/** Returns the line along the vector. An upward vector is reversed, so plunge is in [0, 90]. */
export function convertVectorToLine(vector: Vector): Line {
  const downwardVector = vector.up > 0 ? negateVector(vector) : vector;
  return { trend: getAzimuth(downwardVector), plunge: Math.abs(getElevation(vector)) };
}
