import { formatCount, formatInteger } from '../format/formatCount';
import type { LayerVisibility, NetPlot } from './createNetPlot';
import type { UnifiedMeasurements } from './unifyNorthReference';

/** Returns the projection and north reference, then a line for anything that is not drawn. */
export function formatCaption(
  { northRef, omittedCount }: UnifiedMeasurements,
  { planes, greatCircleItems }: NetPlot,
  { layers, labelFilter }: { layers: LayerVisibility; labelFilter: string },
): string[] {
  const lines = [`Wulff net · lower hemisphere · ${northRef} north`];
  if (labelFilter !== '') lines.push(`Labels containing “${labelFilter}”`);
  if (layers.planes && greatCircleItems.size < planes.length) {
    const drawnCount = formatInteger(greatCircleItems.size);
    lines.push(`${drawnCount} of ${formatCount(planes.length, 'great circle')} drawn`);
  }
  if (omittedCount > 0) {
    lines.push(`${formatCount(omittedCount, 'magnetic record')} left off: declination unknown`);
  }
  return lines;
}
