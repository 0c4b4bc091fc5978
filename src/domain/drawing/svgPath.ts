import { getPolarPoint, type Point } from './points';

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function createPolylinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Returns one radial line from startRadius to endRadius for each of anglesDeg. */
export function createRadialLinesPath(
  anglesDeg: readonly number[],
  startRadius: number,
  endRadius: number,
): string {
  return anglesDeg
    .map((angleDeg) =>
      createPolylinePath([
        getPolarPoint(angleDeg, startRadius),
        getPolarPoint(angleDeg, endRadius),
      ]),
    )
    .join('');
}
