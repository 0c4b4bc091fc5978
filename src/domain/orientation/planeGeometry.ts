import { normalizeAzimuth, roundAngle, roundAzimuth, toDegrees, toRadians } from './angles';
import type { Line, Plane, StrikeDip, Vector } from './types';
import { addVectors, convertLineToVector, convertVectorToLine, scaleVector } from './vector';

const MIN_INCLINATION_DEG = 0.5;
const MAX_INCLINATION_DEG = 89.5;
/** A line at a larger angle to a plane does not lie in it. */
export const MAX_MISFIT_DEG = 3;

/** inclinationDeg is a dip or a plunge. */
export function isHorizontal(inclinationDeg: number): boolean {
  return inclinationDeg < MIN_INCLINATION_DEG;
}

/** inclinationDeg is a dip or a plunge. */
export function isVertical(inclinationDeg: number): boolean {
  return inclinationDeg > MAX_INCLINATION_DEG;
}

/** Rounds to the stored precision, and derives dipDirection from the rounded strike. */
export function roundPlane(plane: StrikeDip): Plane {
  const strike = roundAzimuth(plane.strike);
  return { strike, dip: roundAngle(plane.dip), dipDirection: roundAzimuth(strike + 90) };
}

export function roundLine(line: Line): Line {
  return { trend: roundAzimuth(line.trend), plunge: roundAngle(line.plunge) };
}

export function computePole({ strike, dip }: StrikeDip): Line {
  return { trend: normalizeAzimuth(strike - 90), plunge: 90 - dip };
}

export function computePlaneFromPole({ trend, plunge }: Line): StrikeDip {
  return { strike: normalizeAzimuth(trend + 90), dip: 90 - plunge };
}

export function getStrikeVector(plane: StrikeDip): Vector {
  return convertLineToVector({ trend: plane.strike, plunge: 0 });
}

export function getDownDipVector(plane: StrikeDip): Vector {
  return convertLineToVector({ trend: plane.strike + 90, plunge: plane.dip });
}

/** Returns the line's angle out of the plane, and the rake of its projection onto the plane. */
function resolveLine(plane: StrikeDip, line: Line): { misfitDeg: number; rakeDeg: number } {
  // In this frame, north is along the strike and east is the dip direction.
  const { east, north, up } = convertLineToVector({
    trend: line.trend - plane.strike,
    plunge: line.plunge,
  });
  const dipRad = toRadians(plane.dip);
  const sinDip = Math.sin(dipRad);
  const cosDip = Math.cos(dipRad);
  const outOfPlane = Math.abs(east * sinDip + up * cosDip);
  // A level line just up-dip of the plane has a slightly negative down-dip component.
  const downDip = Math.abs(east * cosDip - up * sinDip);

  return {
    misfitDeg: toDegrees(Math.asin(Math.min(1, outOfPlane))),
    rakeDeg: toDegrees(Math.atan2(downDip, north)),
  };
}

/** Returns the angle between the line and the plane, in [0, 90]. */
export function computeMisfit(plane: StrikeDip, line: Line): number {
  return resolveLine(plane, line).misfitDeg;
}

/**
 * Returns the angle from the strike to the line, in [0, 180]. Returns null when the plane is
 * horizontal or the line is more than 3° off the plane.
 */
export function computeRake(plane: StrikeDip, line: Line): number | null {
  const { misfitDeg, rakeDeg } = resolveLine(plane, line);
  return isHorizontal(plane.dip) || misfitDeg > MAX_MISFIT_DEG ? null : rakeDeg;
}

/** Returns the line in the plane at rakeDeg from the strike. */
export function computeLineFromRake(plane: StrikeDip, rakeDeg: number): Line {
  const rakeRad = toRadians(rakeDeg);

  return convertVectorToLine(
    addVectors(
      scaleVector(getStrikeVector(plane), Math.cos(rakeRad)),
      scaleVector(getDownDipVector(plane), Math.sin(rakeRad)),
    ),
  );
}
