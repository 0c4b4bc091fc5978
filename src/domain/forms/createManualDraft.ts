import type { LocationFix } from '../coordinates/types';
import type { NorthRef } from '../north/northReference';
import { createRecordLocation } from '../records/recordFields';
import type { MeasurementDraft } from '../records/types';
import type { MeasurementFields } from './measurementForm';

/** Typed angles are stored as typed: declination is never added to them. */
export function createManualDraft(
  fields: MeasurementFields,
  { northRef, fix, capturedAt }: { northRef: NorthRef; fix: LocationFix | null; capturedAt: Date },
): MeasurementDraft {
  return {
    ...fields,
    ...createRecordLocation(fix),
    northRef,
    declinationApplied: northRef === 'magnetic' ? 0 : null,
    azimuthRaw: null,
    rmsDeviationDeg: null,
    isLowAccuracy: false,
    captureMethod: 'manual',
    capturedAt: capturedAt.toISOString(),
    editedAt: null,
  };
}
