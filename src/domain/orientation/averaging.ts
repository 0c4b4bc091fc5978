import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';

import { computeRotationAngle, createMatrix, orthonormalizeMatrix } from './rotationMatrix';
import type { RotationMatrix } from './types';

const MIN_OUTLIER_DEVIATION_DEG = 3;
const OUTLIER_DEVIATION_FACTOR = 3;
const MAX_STEADY_DRIFT_DEG = 3;

export interface AveragedOrientation {
  matrix: RotationMatrix;
  /** RMS angular deviation of the retained samples from `matrix`. */
  rmsDeviationDeg: number;
  isMoving: boolean;
}

function computeMedian(values: number[]): number {
  const sortedValues = Float64Array.from(values).sort();
  const middleIndex = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Returns the sample nearest to the element-wise median, which is not itself a rotation. */
function findMedianOrientation(matrices: readonly RotationMatrix[]): RotationMatrix {
  const median = createMatrix((index) => computeMedian(matrices.map((matrix) => matrix[index])));
  const nearestMatrix = minBy(matrices, (matrix) => computeRotationAngle(matrix, median));
  if (!nearestMatrix) throw new RangeError('matrices must contain at least one finite matrix');
  return nearestMatrix;
}

function rejectOutliers(matrices: readonly RotationMatrix[]): RotationMatrix[] {
  const medianOrientation = findMedianOrientation(matrices);
  const deviationsDeg = matrices.map((matrix) => computeRotationAngle(matrix, medianOrientation));
  const maxDeviationDeg = Math.max(
    MIN_OUTLIER_DEVIATION_DEG,
    OUTLIER_DEVIATION_FACTOR * computeMedian(deviationsDeg),
  );
  return matrices.filter((_, index) => deviationsDeg[index] <= maxDeviationDeg);
}

function computeMeanRotation(matrices: readonly RotationMatrix[]): RotationMatrix {
  const mean = createMatrix((index) => meanBy(matrices, (matrix) => matrix[index]));
  // Opposite orientations in equal numbers cancel out and have no mean.
  return orthonormalizeMatrix(mean) ?? matrices[matrices.length - 1];
}

/**
 * Rejects outliers and averages the signed device axes. The upward normal and the downward line
 * are chosen afterwards: flipping each sample would turn a wobbling vertical wall into dip 0.
 */
export function averageRotationMatrices(matrices: readonly RotationMatrix[]): RotationMatrix {
  return computeMeanRotation(rejectOutliers(matrices));
}

/** Returns the angle between the means of the first and second halves of matrices. */
function computeDrift(matrices: readonly RotationMatrix[]): number {
  if (matrices.length < 2) return 0;
  const middleIndex = Math.floor(matrices.length / 2);

  return computeRotationAngle(
    averageRotationMatrices(matrices.slice(0, middleIndex)),
    averageRotationMatrices(matrices.slice(middleIndex)),
  );
}

/** Returns the average of matrices, which are in time order, with its steadiness. */
export function summarizeOrientations(matrices: readonly RotationMatrix[]): AveragedOrientation {
  const retainedMatrices = rejectOutliers(matrices);
  const mean = computeMeanRotation(retainedMatrices);

  return {
    matrix: mean,
    rmsDeviationDeg: Math.sqrt(
      meanBy(retainedMatrices, (matrix) => computeRotationAngle(matrix, mean) ** 2),
    ),
    isMoving: computeDrift(matrices) > MAX_STEADY_DRIFT_DEG,
  };
}
