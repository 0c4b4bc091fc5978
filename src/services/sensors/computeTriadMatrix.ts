import type { RotationMatrix, Vector } from '../../domain/orientation/types';
import {
  computeCrossProduct,
  negateVector,
  normalizeVector,
} from '../../domain/orientation/vector';

/** A vector in device coordinates. */
export interface DeviceVector {
  x: number;
  y: number;
  z: number;
}

/** Both frames are right-handed, so the domain's vector algebra applies to x, y and z too. */
function toVector({ x, y, z }: DeviceVector): Vector {
  return { east: x, north: y, up: z };
}

function toRow({ east, north, up }: Vector): [number, number, number] {
  return [east, north, up];
}

/**
 * Estimates the orientation of a device at rest without a gyroscope. gravity points down.
 * Returns null when either vector is zero or the two are parallel.
 */
export function computeTriadMatrix(
  gravity: DeviceVector,
  magneticField: DeviceVector,
): RotationMatrix | null {
  const upAxis = normalizeVector(negateVector(toVector(gravity)));
  if (!upAxis) return null;
  const eastAxis = normalizeVector(computeCrossProduct(toVector(magneticField), upAxis));
  if (!eastAxis) return null;
  const northAxis = computeCrossProduct(upAxis, eastAxis);

  return [...toRow(eastAxis), ...toRow(northAxis), ...toRow(upAxis)];
}
