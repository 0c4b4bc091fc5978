import last from 'lodash/last';

import { MAX_AVERAGING_SEC } from '@/src/constants/limits';
import type { SensorReading } from '@/src/domain/capture/sensorReading';

import type { SensorListener, SensorSource } from './SensorSource';

/** Sensor fusion has not converged during this time after a start. */
const STARTUP_DISCARD_MS = 500;
const MAX_READING_AGE_MS = 500;
const SENSOR_TIMEOUT_MS = 2000;
const BUFFER_DURATION_MS = MAX_AVERAGING_SEC * 1000 + MAX_READING_AGE_MS;
const POLL_INTERVAL_MS = 20;

export interface SensorSession {
  /** True after 2 s without a sample, until samples return. */
  isTimedOut(): boolean;
  /** Returns the readings of up to the last durationMs, or none when the newest is stale. */
  getRecentReadings(durationMs: number): SensorReading[];
  /** Returns null unless the readings are current and span all of durationMs. */
  getFullWindow(durationMs: number): SensorReading[] | null;
  /** Resolves to the current or next full window, or to null on a timeout or a stop. */
  waitForFullWindow(durationMs: number): Promise<SensorReading[] | null>;
  stop(): void;
}

/** Starts the sensors and buffers their readings. Windows are selected by time, not by count. */
export function startSensorSession(source: SensorSource, listener: SensorListener): SensorSession {
  const startedAt = performance.now();
  let lastSampleAt = startedAt;
  let buffer: SensorReading[] = [];
  let isStopped = false;

  function handleReading(reading: SensorReading): void {
    // A window never spans a gap in the samples.
    if (reading.timestamp - lastSampleAt > MAX_READING_AGE_MS) buffer = [];
    lastSampleAt = reading.timestamp;
    if (reading.timestamp - startedAt < STARTUP_DISCARD_MS) return;

    buffer.push(reading);
    while (reading.timestamp - buffer[0].timestamp > BUFFER_DURATION_MS) buffer.shift();
    listener.onReading(reading);
  }

  function isTimedOut(): boolean {
    return performance.now() - lastSampleAt >= SENSOR_TIMEOUT_MS;
  }

  function getRecentReadings(durationMs: number): SensorReading[] {
    const newest = last(buffer);
    if (!newest || performance.now() - newest.timestamp > MAX_READING_AGE_MS) return [];
    return buffer.filter((reading) => newest.timestamp - reading.timestamp <= durationMs);
  }

  function getFullWindow(durationMs: number): SensorReading[] | null {
    const readings = getRecentReadings(durationMs);
    const isFull = readings.length > 0 && lastSampleAt - buffer[0].timestamp >= durationMs;
    return isFull ? readings : null;
  }

  async function waitForFullWindow(durationMs: number): Promise<SensorReading[] | null> {
    // Intermittent sensors neither time out nor fill a window, so the wait has its own deadline.
    const deadline = performance.now() + STARTUP_DISCARD_MS + durationMs + SENSOR_TIMEOUT_MS;
    while (!isStopped && !isTimedOut() && performance.now() < deadline) {
      const readings = getFullWindow(durationMs);
      if (readings) return readings;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return null;
  }

  const unsubscribe = source.subscribe({ ...listener, onReading: handleReading });

  return {
    isTimedOut,
    getRecentReadings,
    getFullWindow,
    waitForFullWindow,
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
