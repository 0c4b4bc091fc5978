import { computePole } from '../orientation/planeGeometry';
import type { Line, StrikeDip } from '../orientation/types';
import {
  type AxialMean,
  computeAxialMean,
  computeFoldAxis,
  computePrincipalAxes,
} from './axialStatistics';

export const MIN_MEAN_COUNT = 3;
export const MIN_FOLD_AXIS_COUNT = 5;

// Thresholds on the eigenvalues S1 ≥ S2 ≥ S3. docs/conventions.md explains them.
const MIN_CLUSTER_S1_MINUS_S2 = 0.55;
const MIN_GIRDLE_S2_MINUS_S3 = 0.06;
const MIN_GIRDLE_S2_OVER_S3 = 3;

export type UnavailableReason = 'tooFew' | 'cluster' | 'girdle' | 'scattered';

/** value is null when it would have no geological meaning, and `reason` says why. */
export type Statistic<Value> =
  | { count: number; value: Value; reason?: undefined }
  | { count: number; value: null; reason: UnavailableReason };

export interface NetStatistics {
  meanPole: Statistic<AxialMean>;
  meanLine: Statistic<AxialMean>;
  foldAxis: Statistic<Line>;
}

/** An elongated cluster, such as the poles of an open fold, is both a cluster and a girdle. */
interface Distribution {
  lines: Line[];
  isCluster: boolean;
  isGirdle: boolean;
}

function classifyDistribution(lines: Line[]): Distribution {
  if (lines.length === 0) return { lines, isCluster: false, isGirdle: false };
  const [s1, s2, s3] = computePrincipalAxes(lines).map((axis) => axis.eigenvalue);

  return {
    lines,
    isCluster: s1 - s2 >= MIN_CLUSTER_S1_MINUS_S2,
    isGirdle: s2 - s3 >= MIN_GIRDLE_S2_MINUS_S3 && s2 >= MIN_GIRDLE_S2_OVER_S3 * s3,
  };
}

function evaluateMean({ lines, isCluster, isGirdle }: Distribution): Statistic<AxialMean> {
  const count = lines.length;
  if (count < MIN_MEAN_COUNT) return { count, value: null, reason: 'tooFew' };

  const value = isCluster ? computeAxialMean(lines) : null;
  if (value) return { count, value };
  return { count, value, reason: isGirdle ? 'girdle' : 'scattered' };
}

function evaluateFoldAxis({ lines, isCluster, isGirdle }: Distribution): Statistic<Line> {
  const count = lines.length;
  if (count < MIN_FOLD_AXIS_COUNT) return { count, value: null, reason: 'tooFew' };

  const value = isGirdle ? computeFoldAxis(lines) : null;
  if (value) return { count, value };
  return { count, value, reason: isCluster ? 'cluster' : 'scattered' };
}

export function computeNetStatistics(planes: StrikeDip[], lines: Line[]): NetStatistics {
  const poleDistribution = classifyDistribution(planes.map(computePole));

  return {
    meanPole: evaluateMean(poleDistribution),
    meanLine: evaluateMean(classifyDistribution(lines)),
    foldAxis: evaluateFoldAxis(poleDistribution),
  };
}
