import type { Coordinates, LocationFix } from '../coordinates/types';
import { computeRake, roundLine, roundPlane } from '../orientation/planeGeometry';
import type { Line, Plane, StrikeDip } from '../orientation/types';
import type {
  MeasurementAngles,
  MeasurementDraft,
  MeasurementKind,
  RecordDraft,
  RecordLocation,
} from './types';

export function isMeasurement<Draft extends RecordDraft>(
  record: Draft,
): record is Extract<Draft, MeasurementDraft> {
  return 'kind' in record;
}

export function hasPlane<Angles extends MeasurementAngles>(
  angles: Angles,
): angles is Angles & Plane {
  return angles.strike !== null;
}

export function hasLine<Angles extends MeasurementAngles>(angles: Angles): angles is Angles & Line {
  return angles.trend !== null;
}

export function hasLocation<Location extends RecordLocation>(
  record: Location,
): record is Location & Coordinates {
  return record.lat !== null;
}

export function getRake(angles: MeasurementAngles): number | null {
  return hasPlane(angles) && hasLine(angles) ? computeRake(angles, angles) : null;
}

function getKind(plane: StrikeDip | null, line: Line | null): MeasurementKind {
  if (plane && line) return 'both';
  return plane ? 'plane' : 'line';
}

/** Returns the angle fields at the stored precision. plane and line must not both be null. */
export function createMeasurementAngles(
  plane: StrikeDip | null,
  line: Line | null,
): MeasurementAngles {
  return {
    kind: getKind(plane, line),
    ...(plane ? roundPlane(plane) : { strike: null, dip: null, dipDirection: null }),
    ...(line ? roundLine(line) : { trend: null, plunge: null }),
  };
}

export function createRecordLocation(fix: LocationFix | null): RecordLocation {
  return {
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    altitude: fix?.altitude ?? null,
    altitudeDatum: fix?.altitudeDatum ?? null,
    accuracyM: fix?.accuracyM ?? null,
  };
}
