import { toDegrees, toRadians } from './angles';
import type { RotationMatrix, Vector } from './types';
import { addVectors, computeCrossProduct, normalizeVector, scaleVector } from './vector';

type ElementIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

export function createMatrix(getElement: (index: ElementIndex) => number): RotationMatrix {
  // prettier-ignore
  return [
    getElement(0), getElement(1), getElement(2),
    getElement(3), getElement(4), getElement(5),
    getElement(6), getElement(7), getElement(8),
  ];
}

/** longAxis and screenNormal must be perpendicular unit vectors. */
export function createMatrixFromAxes(longAxis: Vector, screenNormal: Vector): RotationMatrix {
  const shortAxis = computeCrossProduct(longAxis, screenNormal);
  // prettier-ignore
  return [
    shortAxis.east, longAxis.east, screenNormal.east,
    shortAxis.north, longAxis.north, screenNormal.north,
    shortAxis.up, longAxis.up, screenNormal.up,
  ];
}

export function getShortAxis(matrix: RotationMatrix): Vector {
  return { east: matrix[0], north: matrix[3], up: matrix[6] };
}

export function getLongAxis(matrix: RotationMatrix): Vector {
  return { east: matrix[1], north: matrix[4], up: matrix[7] };
}

export function getScreenNormal(matrix: RotationMatrix): Vector {
  return { east: matrix[2], north: matrix[5], up: matrix[8] };
}

/** Keeps the direction of the screen normal. Returns null when an axis has zero length. */
export function orthonormalizeMatrix(matrix: RotationMatrix): RotationMatrix | null {
  const screenNormal = normalizeVector(getScreenNormal(matrix));
  if (!screenNormal) return null;
  const shortAxis = normalizeVector(computeCrossProduct(getLongAxis(matrix), screenNormal));
  if (!shortAxis) return null;

  return createMatrixFromAxes(computeCrossProduct(screenNormal, shortAxis), screenNormal);
}

/** Turns the x and y axes clockwise by angleDeg, as seen from in front of the screen. */
export function rotateAboutScreenNormal(matrix: RotationMatrix, angleDeg: number): RotationMatrix {
  const angleRad = toRadians(angleDeg);
  const yAxis = addVectors(
    scaleVector(getLongAxis(matrix), Math.cos(angleRad)),
    scaleVector(getShortAxis(matrix), Math.sin(angleRad)),
  );
  return createMatrixFromAxes(yAxis, getScreenNormal(matrix));
}

/**
 * Returns the angle of the rotation from a to b, from the identity ‖a − b‖ = √8 · sin(angle / 2).
 */
export function computeRotationAngle(a: RotationMatrix, b: RotationMatrix): number {
  const distance = Math.hypot(...createMatrix((index) => a[index] - b[index]));
  return toDegrees(2 * Math.asin(Math.min(1, distance / Math.sqrt(8))));
}
