import range from 'lodash/range';

import type { Point } from '../drawing/points';
import { toRadians } from '../orientation/angles';
import { getDownDipVector, getStrikeVector, isHorizontal } from '../orientation/planeGeometry';
import type { Line, StrikeDip, Vector } from '../orientation/types';
import { convertLineToVector } from '../orientation/vector';

// The net is a lower-hemisphere, equal-angle projection of radius 1, with x east and y north.

const SAMPLE_STEP_DEG = 2;
const FULL_TURN_SAMPLES = range(0, 361, SAMPLE_STEP_DEG).map((angleDeg) => ({
  cos: Math.cos(toRadians(angleDeg)),
  sin: Math.sin(toRadians(angleDeg)),
}));
const HALF_TURN_SAMPLES = FULL_TURN_SAMPLES.slice(0, 180 / SAMPLE_STEP_DEG + 1);

function projectVector({ east, north, up }: Vector): Point {
  return { x: east / (1 - up), y: north / (1 - up) };
}

/** Returns the point at r = tan((90 − plunge) / 2) along the trend. */
export function projectEqualAngle(line: Line): Point {
  return projectVector(convertLineToVector(line));
}

/** Returns the plane's great circle, sampled every 2° of rake. */
export function sampleGreatCircle(plane: StrikeDip): Point[] {
  const strike = getStrikeVector(plane);
  const downDip = getDownDipVector(plane);
  // A horizontal plane follows the whole rim.
  const samples = isHorizontal(plane.dip) ? FULL_TURN_SAMPLES : HALF_TURN_SAMPLES;

  return samples.map(({ cos, sin }) =>
    projectVector({
      east: strike.east * cos + downDip.east * sin,
      north: strike.north * cos + downDip.north * sin,
      up: downDip.up * sin,
    }),
  );
}

/** Returns the cone of directions at coneAngleDeg from north. */
export function sampleSmallCircle(coneAngleDeg: number): Point[] {
  const north = Math.cos(toRadians(coneAngleDeg));
  const radius = Math.sin(toRadians(coneAngleDeg));

  return HALF_TURN_SAMPLES.map(({ cos, sin }) =>
    projectVector({ east: radius * cos, north, up: -radius * sin }),
  );
}

/**
 * A great circle projects to an arc of radius sec(dip), centred tan(dip) up-dip of the origin.
 * Lengths from that centre are multiplied by cos(dip), which keeps them finite at dip 90.
 */
export function computeGreatCircleDistance({ x, y }: Point, { strike, dip }: StrikeDip): number {
  const strikeRad = toRadians(strike);
  const alongStrike = x * Math.sin(strikeRad) + y * Math.cos(strikeRad);
  const downDip = x * Math.cos(strikeRad) - y * Math.sin(strikeRad);
  const cosDip = Math.cos(toRadians(dip));
  const sinDip = Math.sin(toRadians(dip));
  const downDipFromCenter = cosDip * downDip + sinDip;
  const distanceFromCenter = Math.hypot(cosDip * alongStrike, downDipFromCenter);

  const isBeyondArc = downDipFromCenter < 0 || Math.abs(alongStrike) > distanceFromCenter;
  if (isBeyondArc && !isHorizontal(dip)) return Math.hypot(Math.abs(alongStrike) - 1, downDip);

  const power = cosDip * (x * x + y * y - 1) + 2 * sinDip * downDip;
  return Math.abs(power) / (distanceFromCenter + 1);
}
