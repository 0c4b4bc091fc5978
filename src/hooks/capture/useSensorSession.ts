import { useStore } from 'jotai';
import { useEffect, useRef } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { InstrumentAtoms } from '@/src/atoms/instrument';
import { magneticFieldAtom, northCorrectionAtom } from '@/src/atoms/north';
import { averagingMsAtom } from '@/src/atoms/settings';
import {
  createOrientationFilter,
  type DeviceOrientation,
} from '@/src/domain/capture/instrumentPose';
import { averageReadings } from '@/src/domain/capture/sensorReading';
import { type SensorSession, startSensorSession } from '@/src/services/sensors/startSensorSession';

import { useIsScreenActive } from '../useIsScreenActive';
import { useServices } from '../useServices';

const READOUT_INTERVAL_MS = 100;

/** Level, with the top edge to the north. It is drawn dimmed until the first reading. */
const INITIAL_ORIENTATION: DeviceOrientation = {
  matrix: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  interfaceRotationDeg: 0,
};

export interface SensorAccess {
  isRunning: boolean;
  /** Returns null while the sensors are stopped. */
  getSession(): SensorSession | null;
}

/**
 * Runs the sensors while the screen is focused and the app is active. Each sample updates `pose`
 * without a React render, and `atoms` are updated at most 10 times a second.
 */
export function useSensorSession<Pose>(
  atoms: InstrumentAtoms,
  computePose: (orientation: DeviceOrientation, declinationDeg: number) => Pose,
): SensorAccess & { pose: SharedValue<Pose> } {
  const { sensorSource, display } = useServices();
  const store = useStore();
  const isRunning = useIsScreenActive();
  const sessionRef = useRef<SensorSession | null>(null);
  const pose = useSharedValue(computePose(INITIAL_ORIENTATION, 0));

  useEffect(() => {
    if (!isRunning) return;

    const releaseWakeLock = display.acquireWakeLock();
    const filterOrientation = createOrientationFilter();
    const session = startSensorSession(sensorSource, {
      getExpectedIntensityUt: () => store.get(magneticFieldAtom)?.intensityUt ?? null,
      onReading(reading) {
        const { declinationApplied } = store.get(northCorrectionAtom);
        pose.set(computePose(filterOrientation(reading), declinationApplied));
      },
    });
    sessionRef.current = session;

    const timer = setInterval(() => {
      const readings = session.getRecentReadings(store.get(averagingMsAtom));
      store.set(atoms.liveReadingAtom, readings.length > 0 ? averageReadings(readings) : null);
      // Only a reading clears the state, so it does not flicker when the tab regains focus.
      if (readings.length > 0) store.set(atoms.isUnavailableAtom, false);
      else if (session.isTimedOut()) store.set(atoms.isUnavailableAtom, true);
    }, READOUT_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      session.stop();
      sessionRef.current = null;
      releaseWakeLock();
      store.set(atoms.liveReadingAtom, null);
    };
  }, [atoms, computePose, display, isRunning, pose, sensorSource, store]);

  return { pose, isRunning, getSession: () => sessionRef.current };
}
