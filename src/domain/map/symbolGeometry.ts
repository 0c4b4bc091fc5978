import { getPolarPoint, type Point } from '../drawing/points';
import { createPolylinePath, createRadialLinesPath } from '../drawing/svgPath';
import { normalizeSignedAngle } from '../orientation/angles';
import { isHorizontal, isVertical } from '../orientation/planeGeometry';
import type { Line, Plane } from '../orientation/types';
import { hasLine, hasPlane } from '../records/recordFields';
import type { MeasurementAngles } from '../records/types';

// Lengths are points. The origin is the record's position, and north is up.
const STRIKE_LENGTH = 30;
const TICK_LENGTH = 6;
const HORIZONTAL_CIRCLE_RADIUS = 7.5;
const ARROW_LENGTH = 36;
const ARROW_HEAD_LENGTH = 9;
const DIP_LABEL_DISTANCE = 17;
const PLUNGE_LABEL_DISTANCE = 46;

/** When the arrow is closer than this to the dip direction, the dip label moves out of its way. */
const MIN_LABEL_SEPARATION_DEG = 42;
const DISPLACED_DIP_LABEL_DISTANCE = 21;

export interface SymbolPart {
  type: 'plane' | 'line';
  strokePath: string;
  fillPath?: string;
  label?: Point & { text: string };
}

function createCirclePath(radius: number): string {
  const arc = `A${radius} ${radius} 0 1 0`;
  return `M${-radius} 0${arc} ${radius} 0${arc} ${-radius} 0Z`;
}

function createAxisPath(azimuthDeg: number, length: number): string {
  return createRadialLinesPath([azimuthDeg], -length / 2, length / 2);
}

function createArrowHeadPath(azimuthDeg: number, tipDistance: number): string {
  const tip = getPolarPoint(azimuthDeg, tipDistance);
  const [left, right] = [155, 205].map((offsetDeg) => {
    const { x, y } = getPolarPoint(azimuthDeg + offsetDeg, ARROW_HEAD_LENGTH);
    return { x: tip.x + x, y: tip.y + y };
  });
  return `${createPolylinePath([tip, left, right])}Z`;
}

function getDipLabelPoint({ dipDirection }: Plane, line: Line | null): Point {
  const separationDeg = line ? normalizeSignedAngle(dipDirection - line.trend) : 180;
  if (!line || Math.abs(separationDeg) >= MIN_LABEL_SEPARATION_DEG) {
    return getPolarPoint(dipDirection, DIP_LABEL_DISTANCE);
  }
  const side = separationDeg < 0 ? -1 : 1;
  return getPolarPoint(line.trend + side * MIN_LABEL_SEPARATION_DEG, DISPLACED_DIP_LABEL_DISTANCE);
}

function createPlanePart(plane: Plane, line: Line | null): SymbolPart {
  const type = 'plane';
  if (isHorizontal(plane.dip)) {
    const radius = HORIZONTAL_CIRCLE_RADIUS;
    return {
      type,
      strokePath: createCirclePath(radius) + createRadialLinesPath([0, 90], -radius, radius),
    };
  }

  const strikePath = createAxisPath(plane.strike, STRIKE_LENGTH);
  if (isVertical(plane.dip)) {
    return { type, strokePath: strikePath + createAxisPath(plane.dipDirection, 2 * TICK_LENGTH) };
  }
  return {
    type,
    strokePath: strikePath + createRadialLinesPath([plane.dipDirection], 0, TICK_LENGTH),
    label: { ...getDipLabelPoint(plane, line), text: String(Math.round(plane.dip)) },
  };
}

function createLinePart({ trend, plunge }: Line): SymbolPart {
  const type = 'line';
  if (isVertical(plunge)) {
    return { type, strokePath: createCirclePath(6), fillPath: createCirclePath(2.2) };
  }
  if (isHorizontal(plunge)) {
    return {
      type,
      strokePath: createAxisPath(trend, ARROW_LENGTH - ARROW_HEAD_LENGTH),
      fillPath: [trend, trend + 180]
        .map((end) => createArrowHeadPath(end, ARROW_LENGTH / 2))
        .join(''),
    };
  }
  return {
    type,
    strokePath: createRadialLinesPath([trend], 0, ARROW_LENGTH - ARROW_HEAD_LENGTH / 2),
    fillPath: createArrowHeadPath(trend, ARROW_LENGTH),
    label: { ...getPolarPoint(trend, PLUNGE_LABEL_DISTANCE), text: String(Math.round(plunge)) },
  };
}

/** angles must be from true north. The paths are rotated, so that the labels stay upright. */
export function createSymbolParts(angles: MeasurementAngles): SymbolPart[] {
  const line = hasLine(angles) ? angles : null;
  return [
    // The line is drawn first, so that a down-dip arrow does not hide the dip tick.
    ...(line ? [createLinePart(line)] : []),
    ...(hasPlane(angles) ? [createPlanePart(angles, line)] : []),
  ];
}
