import {
  Accelerometer,
  DeviceMotion,
  type DeviceMotionMeasurement,
  Magnetometer,
} from 'expo-sensors';
import { Platform } from 'react-native';

import { toRadians } from '@/src/domain/orientation/angles';
import type { RotationMatrix } from '@/src/domain/orientation/types';

import { createFailureLogger } from '../createFailureLogger';
import { createSubscriptionGroup, type Subscription } from '../createSubscriptionGroup';
import { computeTriadMatrix, type DeviceVector } from './computeTriadMatrix';
import { convertEulerToMatrix } from './convertEulerToMatrix';

/** Android dispatches on display frames, so 16 ms or more would skip every other frame at 60 Hz. */
const UPDATE_INTERVAL_MS = 15;
const MAX_MAGNETOMETER_AGE_MS = 500;
const GIMBAL_LOCK_BETA_RAD = toRadians(89.95);

export interface MotionSample {
  /** In the platform's device coordinates, where y need not be the long axis. */
  matrix: RotationMatrix;
  magneticField: DeviceVector | null;
  /** Rotation of the display from its natural orientation. Meaningful on Android only. */
  displayRotationDeg: number;
}

function computeFusedMatrix(
  { rotation, accelerationIncludingGravity: gravity }: DeviceMotionMeasurement,
  magneticField: DeviceVector | null,
): RotationMatrix | null {
  if (Platform.OS === 'ios') return convertEulerToMatrix(rotation, 'ios');

  // With the device upright, Android's float32 Euler angles lose the heading.
  const isGimbalLock =
    Number.isNaN(rotation.beta) || Math.abs(rotation.beta) > GIMBAL_LOCK_BETA_RAD;
  if (!isGimbalLock) return convertEulerToMatrix(rotation, 'android');
  return gravity && magneticField ? computeTriadMatrix(gravity, magneticField) : null;
}

/** Emits the fused orientation, or the TRIAD estimate on Android devices without a gyroscope. */
export function subscribeToMotion(onSample: (sample: MotionSample) => void): Subscription {
  const subscriptions = createSubscriptionGroup();
  let magnetometerSample: { field: DeviceVector; timestamp: number } | null = null;
  let displayRotationDeg = 0;
  let lastRotationTimestamp = -Infinity;

  function emitSample(computeMatrix: (field: DeviceVector | null) => RotationMatrix | null): void {
    const magneticField =
      magnetometerSample &&
      performance.now() - magnetometerSample.timestamp <= MAX_MAGNETOMETER_AGE_MS
        ? magnetometerSample.field
        : null;
    const matrix = computeMatrix(magneticField);
    if (matrix?.every(Number.isFinite)) onSample({ matrix, magneticField, displayRotationDeg });
  }

  function handleMagneticField(field: DeviceVector): void {
    magnetometerSample = { field, timestamp: performance.now() };
  }

  function handleRotation(motion: DeviceMotionMeasurement): void {
    // Android omits `rotation` in early events, and repeats cached samples.
    if (!motion.rotation || motion.rotation.timestamp <= lastRotationTimestamp) return;
    lastRotationTimestamp = motion.rotation.timestamp;
    emitSample((field) => computeFusedMatrix(motion, field));
  }

  function handleAcceleration({ x, y, z }: DeviceVector): void {
    // At rest, Android's accelerometer points up.
    emitSample((field) => field && computeTriadMatrix({ x: -x, y: -y, z: -z }, field));
  }

  async function startSensors(): Promise<void> {
    if (!(await Magnetometer.isAvailableAsync())) return;
    const hasFusedMotion = await DeviceMotion.isAvailableAsync();

    Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    subscriptions.add(Magnetometer.addListener(handleMagneticField));

    // Without a gyroscope, DeviceMotion still reports the display rotation.
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    subscriptions.add(
      DeviceMotion.addListener((motion) => {
        displayRotationDeg = motion.orientation;
        if (hasFusedMotion) handleRotation(motion);
      }),
    );

    if (!hasFusedMotion && Platform.OS === 'android') {
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      subscriptions.add(Accelerometer.addListener(handleAcceleration));
    }
  }

  startSensors().catch(createFailureLogger('Failed to start the sensors'));
  return subscriptions;
}
