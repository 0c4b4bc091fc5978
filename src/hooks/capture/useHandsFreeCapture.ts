import { useStore } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';

import { averagingMsAtom } from '@/src/atoms/settings';
import { createSteadinessDetector } from '@/src/domain/capture/createSteadinessDetector';
import { averageReadings } from '@/src/domain/capture/sensorReading';

import type { CaptureActions } from './useCapture';
import { useCaptureFeedback } from './useCaptureFeedback';
import type { SensorAccess } from './useSensorSession';

const POSITIONING_SEC = 3;
const MIN_STEADY_DURATION_MS = 1000;
const TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 100;
/** Short enough to follow movement, and long enough to average out sensor noise. */
const STEADINESS_WINDOW_MS = 200;

interface HandsFreeCapture {
  /** Seconds left to position the device, 0 while waiting for steadiness, or null when disarmed. */
  countdownSec: number | null;
  setIsArmed(isArmed: boolean): void;
}

/** Once armed, waits 3 s and then saves one record as soon as the device is steady. */
export function useHandsFreeCapture(
  sensors: SensorAccess,
  { selectWindow, captureWindow }: CaptureActions,
): HandsFreeCapture {
  const store = useStore();
  const { rejectCapture } = useCaptureFeedback();
  const [countdownSec, setCountdownSec] = useState<number | null>(null);
  const isArmed = countdownSec !== null;
  if (isArmed && !sensors.isRunning) setCountdownSec(null);

  const readOrientation = useEffectEvent(() => {
    const readings = sensors.getSession()?.getFullWindow(STEADINESS_WINDOW_MS);
    return readings ? averageReadings(readings).matrix : null;
  });

  const finishWaiting = useEffectEvent((isSteady: boolean) => {
    setCountdownSec(null);
    if (isSteady) void captureWindow(selectWindow());
    else rejectCapture('The device was not steady in 30 s');
  });

  useEffect(() => {
    if (!isArmed) return;
    const armedAt = performance.now();
    // All of the averaging window must be steady, also when it is longer than 1 s.
    const detectSteadiness = createSteadinessDetector(
      Math.max(MIN_STEADY_DURATION_MS, store.get(averagingMsAtom)),
    );

    const timer = setInterval(() => {
      const elapsedMs = performance.now() - armedAt;
      const remainingSec = Math.max(0, POSITIONING_SEC - Math.floor(elapsedMs / 1000));
      setCountdownSec((previousSec) => (previousSec === null ? null : remainingSec));

      const isSteady = remainingSec === 0 && detectSteadiness(readOrientation(), elapsedMs);
      if (isSteady || elapsedMs >= TIMEOUT_MS) {
        clearInterval(timer);
        finishWaiting(isSteady);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isArmed, store]);

  return {
    countdownSec,
    setIsArmed: (shouldArm) => setCountdownSec(shouldArm ? POSITIONING_SEC : null),
  };
}
