import sortBy from 'lodash/sortBy';

import { computeDistance, type Point } from '../drawing/points';
import { computePole } from '../orientation/planeGeometry';
import type { Line } from '../orientation/types';
import { hasLine, hasPlane } from '../records/recordFields';
import type { LayerVisibility, NetPlot } from './createNetPlot';
import { NET_RADIUS } from './netPaths';
import { computeGreatCircleDistance, projectEqualAngle } from './projection';
import type { PlottedMeasurement } from './unifyNorthReference';

/** In net coordinates, where the rim has radius 1. */
export interface NetTouch extends Point {
  radius: number;
}

/** Returns the ids of the records that have a visible symbol under the touch, nearest first. */
export function findRecordsNear(plot: NetPlot, layers: LayerVisibility, touch: NetTouch): string[] {
  if (Math.hypot(touch.x, touch.y) > 1 + touch.radius) return [];

  // Measured from the symbol's edge, so that a dot outranks a great circle that passes through it.
  function computeSymbolDistance(line: Line): number {
    return computeDistance(touch, projectEqualAngle(line)) - plot.symbolRadius / NET_RADIUS;
  }

  function computeItemDistance(item: PlottedMeasurement): number {
    const { angles } = item;
    const hasGreatCircle = layers.planes && plot.greatCircleItems.has(item);
    return Math.min(
      layers.lines && hasLine(angles) ? computeSymbolDistance(angles) : Infinity,
      layers.poles && hasPlane(angles) ? computeSymbolDistance(computePole(angles)) : Infinity,
      hasGreatCircle && hasPlane(angles) ? computeGreatCircleDistance(touch, angles) : Infinity,
    );
  }

  const matches = plot.items
    .map((item) => ({ id: item.record.id, distance: computeItemDistance(item) }))
    .filter(({ distance }) => distance <= touch.radius);
  return sortBy(matches, 'distance').map(({ id }) => id);
}
