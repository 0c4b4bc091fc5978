import type { ColorName } from '@/src/constants/theme';
import type { NetStatistics } from '@/src/domain/statistics/netStatistics';
import {
  createDotPath,
  createSquarePath,
  createTrianglePath,
} from '@/src/domain/stereonet/netPaths';

/** Statistics are hollow, so that they differ from the data in a greyscale print. */
export const STATISTIC_SYMBOLS: Record<
  keyof NetStatistics,
  { createPath: typeof createDotPath; color: ColorName }
> = {
  meanPole: { createPath: createDotPath, color: 'primary' },
  meanLine: { createPath: createTrianglePath, color: 'line' },
  foldAxis: { createPath: createSquarePath, color: 'text' },
};
