import type { RotationMatrix } from '../../domain/orientation/types';

/** Radians, as in the `rotation` field of a DeviceMotion payload. */
interface EulerAngles {
  alpha: number;
  beta: number;
  gamma: number;
}

/**
 * Returns Rz(alpha) · Rx(beta) · Ry(gamma). At alpha 0, Android has the top edge to the north and
 * iOS the right edge, so iOS needs a further 90°.
 */
export function convertEulerToMatrix(
  { alpha, beta, gamma }: EulerAngles,
  platform: 'ios' | 'android',
): RotationMatrix {
  const yaw = platform === 'ios' ? alpha + Math.PI / 2 : alpha;
  const [sinZ, sinX, sinY] = [yaw, beta, gamma].map(Math.sin);
  const [cosZ, cosX, cosY] = [yaw, beta, gamma].map(Math.cos);

  // prettier-ignore
  return [
    cosZ * cosY - sinZ * sinX * sinY, -sinZ * cosX, cosZ * sinY + sinZ * sinX * cosY,
    sinZ * cosY + cosZ * sinX * sinY,  cosZ * cosX, sinZ * sinY - cosZ * sinX * cosY,
    -cosX * sinY,                      sinX,        cosX * cosY,
  ];
}
