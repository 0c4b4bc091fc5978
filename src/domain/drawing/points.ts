import { toRadians } from '../orientation/angles';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Returns the point at `radius` from the origin, angleDeg clockwise from up, with y downward. */
export function getPolarPoint(angleDeg: number, radius: number): Point {
  const angleRad = toRadians(angleDeg);
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

export function computeDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}
