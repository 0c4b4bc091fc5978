import meanBy from 'lodash/meanBy';

import type { HeadingAccuracy } from '@/src/domain/capture/sensorReading';
import { toDegrees } from '@/src/domain/orientation/angles';
import type { RotationMatrix } from '@/src/domain/orientation/types';

import type { DeviceVector } from './computeTriadMatrix';

const MAX_INTENSITY_ERROR_RATIO = 0.15;
const MIN_EARTH_INTENSITY_UT = 20;
const MAX_EARTH_INTENSITY_UT = 70;
const MAX_NORTH_RESIDUAL_DEG = 10;

const HYSTERESIS_WINDOW_MS = 1000;
const HYSTERESIS_MAJORITY_RATIO = 0.8;

interface HeadingSignals {
  /** In the same device coordinates as magneticField. */
  matrix: RotationMatrix;
  magneticField: DeviceVector | null;
  expectedIntensityUt: number | null;
  systemAccuracy: HeadingAccuracy | null;
}

function isIntensityPlausible({ x, y, z }: DeviceVector, expectedUt: number | null): boolean {
  const intensityUt = Math.hypot(x, y, z);
  return expectedUt === null
    ? intensityUt >= MIN_EARTH_INTENSITY_UT && intensityUt <= MAX_EARTH_INTENSITY_UT
    : Math.abs(intensityUt - expectedUt) <= MAX_INTENSITY_ERROR_RATIO * expectedUt;
}

/** Returns the angle between north and the magnetic field after rotation by matrix. */
function computeNorthResidual(matrix: RotationMatrix, { x, y, z }: DeviceVector): number {
  const east = matrix[0] * x + matrix[1] * y + matrix[2] * z;
  const north = matrix[3] * x + matrix[4] * y + matrix[5] * z;
  return Math.abs(toDegrees(Math.atan2(east, north)));
}

/** Returns the worst of the available signals. A missing signal is not low accuracy. */
export function assessHeadingAccuracy(signals: HeadingSignals): HeadingAccuracy {
  const { matrix, magneticField, expectedIntensityUt, systemAccuracy } = signals;
  if (magneticField) {
    if (!isIntensityPlausible(magneticField, expectedIntensityUt)) return 'low';
    if (computeNorthResidual(matrix, magneticField) > MAX_NORTH_RESIDUAL_DEG) return 'low';
  }
  return systemAccuracy ?? 'high';
}

/** Returns a filter that enters or leaves 'low' only when 80% of the last second agrees. */
export function createAccuracyFilter() {
  const history: { timestamp: number; isLow: boolean }[] = [];
  let isLow = false;

  return function filterAccuracy(accuracy: HeadingAccuracy, timestamp: number): HeadingAccuracy {
    history.push({ timestamp, isLow: accuracy === 'low' });
    while (timestamp - history[0].timestamp > HYSTERESIS_WINDOW_MS) history.shift();

    const disagreementRatio = meanBy(history, (sample) => Number(sample.isLow !== isLow));
    if (disagreementRatio >= HYSTERESIS_MAJORITY_RATIO) isLow = !isLow;

    if (isLow) return 'low';
    return accuracy === 'high' ? 'high' : 'medium';
  };
}
