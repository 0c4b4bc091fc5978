import type { Line, StrikeDip } from '../../src/domain/orientation/types';
import { createMeasurementAngles } from '../../src/domain/records/recordFields';
import type {
  CommonRecordFields,
  MeasurementDraft,
  RecordDraft,
  TraverseShotDraft,
} from '../../src/domain/records/types';
import { DEFAULT_FIX } from '../../test/fakes/createFakeLocationProvider';

export interface SampleProject {
  name: string;
  records: RecordDraft[];
}

const COMMON_FIELDS: CommonRecordFields = {
  ...DEFAULT_FIX,
  northRef: 'true',
  declinationApplied: 4.9,
  rmsDeviationDeg: 0.3,
  isLowAccuracy: false,
  capturedAt: '2027-01-09T10:00:00.000Z',
  editedAt: null,
  notes: '',
};

interface MeasurementOverrides extends Partial<MeasurementDraft> {
  plane?: StrikeDip | null;
  line?: Line | null;
}

/** Returns a plane of 045/30 unless overridden. */
export function createSampleMeasurement({
  plane = { strike: 45, dip: 30 },
  line = null,
  ...overrides
}: MeasurementOverrides = {}): MeasurementDraft {
  return {
    ...COMMON_FIELDS,
    ...createMeasurementAngles(plane, line),
    label: '',
    azimuthRaw: 92.1,
    captureMethod: 'sensor',
    ...overrides,
  };
}

export function createSampleShot(overrides: Partial<TraverseShotDraft> = {}): TraverseShotDraft {
  return {
    ...COMMON_FIELDS,
    station: '1',
    target: '2',
    horizontalAngle: 214.6,
    verticalAngle: 20,
    ...overrides,
  };
}
