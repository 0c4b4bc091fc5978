export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps angleDeg into [0, 360). */
export function normalizeAzimuth(angleDeg: number): number {
  return angleDeg > 0 && angleDeg < 360 ? angleDeg : ((angleDeg % 360) + 360) % 360;
}

/** Wraps angleDeg into [-180, 180). */
export function normalizeSignedAngle(angleDeg: number): number {
  return angleDeg >= -180 && angleDeg < 180 ? angleDeg : normalizeAzimuth(angleDeg + 180) - 180;
}

/** Rounds to the stored precision of 0.1°. Adding 0 converts -0 to 0. */
export function roundAngle(angleDeg: number): number {
  return Math.round(angleDeg * 10) / 10 + 0;
}

/** Rounds to 0.1° and wraps afterwards, so 359.96 becomes 0. */
export function roundAzimuth(angleDeg: number): number {
  return roundAngle(normalizeAzimuth(angleDeg)) % 360;
}
