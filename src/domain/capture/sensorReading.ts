import { type AveragedOrientation, summarizeOrientations } from '../orientation/averaging';
import type { InterfaceRotation, RotationMatrix } from '../orientation/types';

export type HeadingAccuracy = 'low' | 'medium' | 'high';

export interface SensorReading {
  matrix: RotationMatrix;
  headingAccuracy: HeadingAccuracy;
  interfaceRotationDeg: InterfaceRotation;
  /** Arrival time in milliseconds, on the monotonic clock of `performance.now()`. */
  timestamp: number;
}

export interface AveragedReading extends AveragedOrientation {
  hasLowHeadingAccuracy: boolean;
  interfaceRotationDeg: InterfaceRotation;
}

/** readings is a non-empty window in time order. */
export function averageReadings(readings: readonly SensorReading[]): AveragedReading {
  return {
    ...summarizeOrientations(readings.map((reading) => reading.matrix)),
    hasLowHeadingAccuracy: readings.some((reading) => reading.headingAccuracy === 'low'),
    interfaceRotationDeg: readings[readings.length - 1].interfaceRotationDeg,
  };
}
