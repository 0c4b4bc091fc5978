import range from 'lodash/range';

import type { Point } from '../drawing/points';
import type { Line, StrikeDip } from '../orientation/types';
import { projectEqualAngle, sampleGreatCircle, sampleSmallCircle } from './projection';

/** The net's radius in SVG units. It is large so that paths need no decimals, even at 2048 px. */
export const NET_RADIUS = 10_000;

const GRID_STEP_DEG = 10;

function formatNetPoint({ x, y }: Point): string {
  return `${Math.round(x * NET_RADIUS)} ${Math.round(-y * NET_RADIUS)}`;
}

function createCurvePath(points: Point[]): string {
  return `M${points.map(formatNetPoint).join('L')}`;
}

export function createGreatCirclePath(plane: StrikeDip): string {
  return createCurvePath(sampleGreatCircle(plane));
}

export function createDotPath(line: Line, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatNetPoint(projectEqualAngle(line))}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

/** The triangle has its centroid on the line, and about the area of a dot of the same radius. */
export function createTrianglePath(line: Line, radius: number): string {
  const halfBase = Math.round(radius * 1.4);
  const inradius = Math.round(radius * 0.8);
  return `M${formatNetPoint(projectEqualAngle(line))}m0 ${-2 * inradius}l${halfBase} ${3 * inradius}h${-2 * halfBase}z`;
}

export function createSquarePath(line: Line, radius: number): string {
  return `M${formatNetPoint(projectEqualAngle(line))}m${-radius} ${-radius}h${2 * radius}v${2 * radius}h${-2 * radius}z`;
}

export function createGridPath(): string {
  return range(GRID_STEP_DEG, 180, GRID_STEP_DEG)
    .map(
      // A dip above 90 continues through the vertical to the west half of the net.
      (angleDeg) =>
        createGreatCirclePath({ strike: 0, dip: angleDeg }) +
        createCurvePath(sampleSmallCircle(angleDeg)),
    )
    .join('');
}
