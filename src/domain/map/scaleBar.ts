import type { MapCamera } from './camera';
import { computeMetresPerPoint } from './webMercator';

const MAX_WIDTH = 110;

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits, and its width. */
export function computeScaleBar({ lat, zoom }: MapCamera): { distanceM: number; width: number } {
  const metresPerPoint = computeMetresPerPoint(lat, zoom);
  const maxDistanceM = MAX_WIDTH * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  const factor = [5, 2].find((candidate) => candidate * magnitude <= maxDistanceM) ?? 1;
  return { distanceM: factor * magnitude, width: (factor * magnitude) / metresPerPoint };
}
