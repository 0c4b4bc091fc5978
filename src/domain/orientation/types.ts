/*
 * Conventions of all orientation code:
 * - Angles are degrees. Azimuths are clockwise from north, in [0, 360).
 * - Vectors are East-North-Up.
 * - Strike follows the right-hand rule: dipDirection = strike + 90.
 * - Plunge is positive downward.
 */

export interface Vector {
  east: number;
  north: number;
  up: number;
}

/**
 * Row-major rotation from device coordinates to East-North-Up with magnetic north. The columns are
 * the device's x (short axis), y (long axis) and z (out of the screen).
 */
// prettier-ignore
export type RotationMatrix = readonly [
  number, number, number,
  number, number, number,
  number, number, number,
];

/** Counterclockwise rotation of the device from upright portrait, as the interface follows it. */
export type InterfaceRotation = 0 | 90 | 180 | 270;

export interface StrikeDip {
  strike: number;
  dip: number;
}

export interface Plane extends StrikeDip {
  dipDirection: number;
}

export interface Line {
  trend: number;
  plunge: number;
}

export interface SightAngles {
  horizontalAngle: number;
  verticalAngle: number;
}
