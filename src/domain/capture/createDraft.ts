import type { LocationFix } from '../coordinates/types';
import type { NorthCorrection } from '../north/northReference';
import { roundAngle, roundAzimuth } from '../orientation/angles';
import {
  computeDialAzimuth,
  computeLineOrientation,
  computePlaneOrientation,
  computeSightAngles,
} from '../orientation/deviceOrientation';
import type { SightAngles } from '../orientation/types';
import { createMeasurementAngles, createRecordLocation } from '../records/recordFields';
import type { CommonRecordFields, MeasurementDraft, TraverseShotDraft } from '../records/types';
import type { AveragedReading } from './sensorReading';

/** An averaged reading, with the north that its azimuths are given from. */
export interface CorrectedReading {
  reading: AveragedReading;
  north: NorthCorrection;
}

export interface Capture extends CorrectedReading {
  fix: LocationFix | null;
  capturedAt: Date;
}

function formatLowAccuracyNote({ hasLowHeadingAccuracy, isMoving }: AveragedReading): string {
  const causes = [
    ...(hasLowHeadingAccuracy ? ['compass needed calibration'] : []),
    ...(isMoving ? ['device was moving'] : []),
  ];
  return `Low accuracy: ${causes.join('; ')}.`;
}

function createCommonFields({ reading, north, fix, capturedAt }: Capture): CommonRecordFields {
  const isLowAccuracy = reading.hasLowHeadingAccuracy || reading.isMoving;

  return {
    ...north,
    ...createRecordLocation(fix),
    rmsDeviationDeg: roundAngle(reading.rmsDeviationDeg),
    isLowAccuracy,
    capturedAt: capturedAt.toISOString(),
    editedAt: null,
    notes: isLowAccuracy ? formatLowAccuracyNote(reading) : '',
  };
}

export function createMeasurementDraft(
  capture: Capture,
  { kind, label }: Pick<MeasurementDraft, 'kind' | 'label'>,
): MeasurementDraft {
  const { matrix, interfaceRotationDeg } = capture.reading;
  const { declinationApplied } = capture.north;
  const plane = kind === 'line' ? null : computePlaneOrientation(matrix, declinationApplied);
  const line = kind === 'plane' ? null : computeLineOrientation(matrix, declinationApplied);

  return {
    ...createCommonFields(capture),
    ...createMeasurementAngles(plane, line),
    label: label.trim(),
    azimuthRaw: roundAzimuth(computeDialAzimuth(matrix, interfaceRotationDeg)),
    captureMethod: 'sensor',
  };
}

/** Returns the sight angles at the stored precision. */
export function createShotAngles({ reading, north }: CorrectedReading): SightAngles {
  const sight = computeSightAngles(reading.matrix, north.declinationApplied);

  return {
    horizontalAngle: roundAzimuth(sight.horizontalAngle),
    verticalAngle: roundAngle(sight.verticalAngle),
  };
}

export function createShotDraft(
  capture: Capture,
  { station, target }: Pick<TraverseShotDraft, 'station' | 'target'>,
): TraverseShotDraft {
  return {
    ...createCommonFields(capture),
    ...createShotAngles(capture),
    station: station.trim(),
    target: target.trim(),
  };
}
