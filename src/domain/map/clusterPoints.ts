import type { Coordinates } from '../coordinates/types';
import type { Point } from '../drawing/points';
import { convertFromWorld, convertToWorld, getWorldSize } from './webMercator';

/** Symbols that are closer than this many points would overlap. */
export const CLUSTER_DISTANCE = 64;

/** Larger than the number of grid rows at any zoom. */
const COLUMN_STRIDE = 2 ** 24;
const NEIGHBOR_KEY_OFFSETS = [-COLUMN_STRIDE, 0, COLUMN_STRIDE].flatMap((columnOffset) => [
  columnOffset - 1,
  columnOffset,
  columnOffset + 1,
]);

export interface Cluster<Item> extends Coordinates {
  points: Item[];
}

/** x and y are the centroid, in units of the cluster distance. */
interface Group<Item> extends Point {
  points: Item[];
}

function getCellKey(x: number, y: number): number {
  return Math.floor(x) * COLUMN_STRIDE + Math.floor(y);
}

function groupByCell<Item extends Coordinates>(points: readonly Item[], cellCount: number) {
  const groups = new Map<number, Group<Item>>();
  for (const point of points) {
    const worldPoint = convertToWorld(point);
    const x = worldPoint.x * cellCount;
    const y = worldPoint.y * cellCount;
    const key = getCellKey(x, y);
    const group = groups.get(key);
    if (group) {
      const pointCount = group.points.push(point);
      group.x += (x - group.x) / pointCount;
      group.y += (y - group.y) / pointCount;
    } else {
      groups.set(key, { x, y, points: [point] });
    }
  }
  return groups;
}

/** Larger groups absorb their close neighbours and keep their position, so no two overlap. */
function mergeNeighbors<Item>(groups: Map<number, Group<Item>>): void {
  const largestFirst = [...groups].sort(([, a], [, b]) => b.points.length - a.points.length);
  for (const [key, group] of largestFirst) {
    if (!groups.has(key)) continue;
    for (const keyOffset of NEIGHBOR_KEY_OFFSETS) {
      const neighbor = groups.get(key + keyOffset);
      if (!neighbor || neighbor === group) continue;
      if (Math.hypot(neighbor.x - group.x, neighbor.y - group.y) >= 1) continue;
      group.points = group.points.concat(neighbor.points);
      groups.delete(key + keyOffset);
    }
  }
}

/** Groups the points that overlap at zoom. A single point is a cluster of one. */
export function clusterPoints<Item extends Coordinates>(
  points: readonly Item[],
  zoom: number,
): Cluster<Item>[] {
  const cellCount = getWorldSize(zoom) / CLUSTER_DISTANCE;
  const groups = groupByCell(points, cellCount);
  mergeNeighbors(groups);

  return Array.from(groups.values(), (group) => {
    const { lat, lon } =
      group.points.length === 1
        ? group.points[0]
        : convertFromWorld({ x: group.x / cellCount, y: group.y / cellCount });
    return { lat, lon, points: group.points };
  });
}
