import type { HeadingAccuracy } from '@/src/domain/capture/sensorReading';
import type { InterfaceRotation } from '@/src/domain/orientation/types';
import type { SensorSource } from '@/src/services/sensors/SensorSource';

import { createRandomGenerator } from '../samples/createRandomGenerator';
import { createDeviceMatrix, type DevicePose } from './deviceMatrices';

const SAMPLE_INTERVAL_MS = 16;

interface FakeSensorSource extends SensorSource {
  /** Azimuths are magnetic. */
  pose: DevicePose;
  /** Standard deviation of the azimuth noise. */
  noiseDeg: number;
  headingAccuracy: HeadingAccuracy;
  interfaceRotationDeg: InterfaceRotation;
  isEmitting: boolean;
  subscriberCount: number;
}

/** Emits about 60 readings a second from its fields, which can be changed at any time. */
export function createFakeSensorSource(): FakeSensorSource {
  const random = createRandomGenerator(1);

  const source: FakeSensorSource = {
    pose: { strike: 45, dip: 30, rake: 52 },
    noiseDeg: 0,
    headingAccuracy: 'high',
    interfaceRotationDeg: 0,
    isEmitting: true,
    subscriberCount: 0,

    subscribe({ onReading }) {
      source.subscriberCount += 1;
      const timer = setInterval(() => {
        const { pose, noiseDeg, headingAccuracy, interfaceRotationDeg, isEmitting } = source;
        if (!isEmitting) return;
        const strike = random.sampleNormal(pose.strike, noiseDeg);
        const matrix = createDeviceMatrix({ ...pose, strike });
        onReading({ matrix, headingAccuracy, interfaceRotationDeg, timestamp: performance.now() });
      }, SAMPLE_INTERVAL_MS);

      return () => {
        source.subscriberCount -= 1;
        clearInterval(timer);
      };
    },
  };
  return source;
}
