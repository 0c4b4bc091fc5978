import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import times from 'lodash/times';
import uniqBy from 'lodash/uniqBy';

import { computePole } from '../orientation/planeGeometry';
import type { Line, StrikeDip } from '../orientation/types';
import { hasLine, hasPlane } from '../records/recordFields';
import { createDotPath, createGreatCirclePath, createTrianglePath, NET_RADIUS } from './netPaths';
import { projectEqualAngle } from './projection';
import type { PlottedMeasurement } from './unifyNorthReference';

const MAX_GREAT_CIRCLE_COUNT = 1000;
// Android fails to draw very long paths. Separate paths also darken where they overlap.
const GREAT_CIRCLES_PER_PATH = 50;
const SYMBOLS_PER_PATH = 1000;

export type LayerName = 'planes' | 'poles' | 'lines';
export type LayerVisibility = Record<LayerName, boolean>;

export interface NetPlot {
  items: PlottedMeasurement[];
  /** The items whose great circle is drawn: all planes, or an even sample in a large project. */
  greatCircleItems: Set<PlottedMeasurement>;
  planes: StrikeDip[];
  lines: Line[];
  /** SVG path data. */
  paths: Record<LayerName, string[]>;
  /** In SVG units. */
  symbolRadius: number;
}

function sampleEvenly<Item>(items: Item[], maxCount: number): Item[] {
  if (items.length <= maxCount) return items;
  const stride = items.length / maxCount;
  // The golden-ratio offset avoids aliasing with data that alternates, such as two fold limbs.
  return times(maxCount, (index) => {
    const offset = Math.floor(((index * 0.618034) % 1) * Math.floor(stride));
    return items[Math.floor(index * stride) + offset];
  });
}

/** Keeps one line per square of cellSize SVG units. */
function mergeCoincidentLines(lines: Line[], cellSize: number): Line[] {
  const cellsPerUnit = NET_RADIUS / cellSize;
  return uniqBy(lines, (line) => {
    const { x, y } = projectEqualAngle(line);
    return Math.round(x * cellsPerUnit) * NET_RADIUS + Math.round(y * cellsPerUnit);
  });
}

function joinPaths(paths: string[], countPerPath: number): string[] {
  return chunk(paths, countPerPath).map((group) => group.join(''));
}

export function createNetPlot(items: PlottedMeasurement[]): NetPlot {
  const allAngles = items.map((item) => item.angles);
  const planes = allAngles.filter(hasPlane);
  const lines = allAngles.filter(hasLine);
  const planeItems = items.filter((item) => hasPlane(item.angles));
  const greatCircleItems = sampleEvenly(planeItems, MAX_GREAT_CIRCLE_COUNT);
  const distinctPlanes = uniqBy(
    greatCircleItems.map((item) => item.angles).filter(hasPlane),
    ({ strike, dip }) => `${strike}/${dip}`,
  );
  // Symbols shrink as they multiply, so that clusters keep their shape.
  const symbolRadius = Math.round(clamp(700 / (planes.length + lines.length) ** 0.25, 60, 190));

  function createSymbolPaths(symbolLines: Line[], createPath: typeof createDotPath): string[] {
    const distinctLines = mergeCoincidentLines(symbolLines, Math.min(symbolRadius / 2, 40));
    return joinPaths(
      distinctLines.map((line) => createPath(line, symbolRadius)),
      SYMBOLS_PER_PATH,
    );
  }

  return {
    items,
    greatCircleItems: new Set(greatCircleItems),
    planes,
    lines,
    symbolRadius,
    paths: {
      planes: joinPaths(distinctPlanes.map(createGreatCirclePath), GREAT_CIRCLES_PER_PATH),
      poles: createSymbolPaths(planes.map(computePole), createDotPath),
      lines: createSymbolPaths(lines, createTrianglePath),
    },
  };
}

export function getLayerCount(plot: NetPlot, layerName: LayerName): number {
  return layerName === 'lines' ? plot.lines.length : plot.planes.length;
}
