import { computeRotationAngle } from '../orientation/rotationMatrix';
import type { RotationMatrix } from '../orientation/types';

const MAX_STEADY_ROTATION_DEG = 1.5;

/**
 * Returns a function that reports whether the device has stayed within 1.5° of one orientation for
 * minDurationMs. A null matrix means that there is no reading, and restarts the interval.
 */
export function createSteadinessDetector(minDurationMs: number) {
  let reference: { matrix: RotationMatrix; timestamp: number } | null = null;

  return function detectSteadiness(matrix: RotationMatrix | null, timestamp: number): boolean {
    if (
      matrix &&
      reference &&
      computeRotationAngle(matrix, reference.matrix) <= MAX_STEADY_ROTATION_DEG
    ) {
      return timestamp - reference.timestamp >= minDurationMs;
    }
    reference = matrix && { matrix, timestamp };
    return false;
  };
}
