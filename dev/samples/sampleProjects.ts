import times from 'lodash/times';

import { roundAngle, roundAzimuth } from '../../src/domain/orientation/angles';
import { computeLineFromRake } from '../../src/domain/orientation/planeGeometry';
import { createRecordLocation } from '../../src/domain/records/recordFields';
import type { MeasurementDraft, TraverseShotDraft } from '../../src/domain/records/types';
import { DEFAULT_FIX } from '../../test/fakes/createFakeLocationProvider';
import { createRandomGenerator } from './createRandomGenerator';
import { createSampleMeasurement, createSampleShot, type SampleProject } from './sampleDrafts';

const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;

/** The limbs of a fold that plunges gently to the south-southwest. */
const FOLD_LIMBS = [
  { name: 'East limb', strike: 48, dip: 35, rake: 154 },
  { name: 'West limb', strike: 196, dip: 58, rake: 16 },
];

interface SurveyOptions {
  count: number;
  seed: number;
  /** Half of the survey area's extent. */
  radiusDeg: number;
  ageDays?: number;
}

/** Generates bedding on both limbs of a fold; two readings in three have a lineation. */
export function createFoldSurvey({
  count,
  seed,
  radiusDeg,
  ageDays = 0,
}: SurveyOptions): MeasurementDraft[] {
  const random = createRandomGenerator(seed);
  const endTime = Date.now() - ageDays * DAY_MS;

  return times(count, (index) => {
    const limb = FOLD_LIMBS[index % 2];
    const plane = {
      strike: random.sampleNormal(limb.strike, 7),
      dip: limb.dip + random.sampleUniform(-12, 12),
    };

    return createSampleMeasurement({
      label: `${limb.name} ${Math.floor(index / 2) + 1}`,
      plane,
      line: index % 3 === 1 ? null : computeLineFromRake(plane, random.sampleNormal(limb.rake, 4)),
      lat: DEFAULT_FIX.lat + random.sampleUniform(-radiusDeg, radiusDeg),
      lon: DEFAULT_FIX.lon + random.sampleUniform(0, index % 2 === 0 ? radiusDeg : -radiusDeg),
      accuracyM: random.sampleUniform(3, 7),
      capturedAt: new Date(endTime - (count - index) * 4 * MINUTE_MS).toISOString(),
    });
  });
}

function createTraverse(): TraverseShotDraft[] {
  const random = createRandomGenerator(5);

  return times(7, (index) => {
    const stationNumber = Math.ceil(index / 2) + 1;
    const isBacksight = index % 2 === 1;

    return createSampleShot({
      station: `ST${stationNumber}`,
      target: `ST${stationNumber + (isBacksight ? -1 : 1)}`,
      horizontalAngle: roundAzimuth(random.sampleNormal(isBacksight ? 200 : 20, 2)),
      verticalAngle: roundAngle(random.sampleNormal(isBacksight ? -6 : 6, 1)),
      lat: DEFAULT_FIX.lat + (stationNumber - 2.5) * 0.0015,
      lon: DEFAULT_FIX.lon + (stationNumber - 2.5) * 0.0008,
      capturedAt: new Date(Date.now() - (180 - index * 6) * MINUTE_MS).toISOString(),
    });
  });
}

/** Returns a small project with every kind of record and mark. */
function createRidgeProject(): SampleProject {
  const measurements = createFoldSurvey({ count: 24, seed: 4, radiusDeg: 0.0028 });
  Object.assign(measurements[22], { editedAt: new Date().toISOString(), notes: 'Graded beds.' });
  Object.assign(measurements[20], {
    isLowAccuracy: true,
    notes: 'Low accuracy: device was moving.',
  });
  Object.assign(measurements[18], createRecordLocation(null), {
    northRef: 'magnetic',
    declinationApplied: 0,
  });
  Object.assign(measurements[19], { label: 'Terrace gravel', dip: 0.2 });
  Object.assign(measurements[16], { label: 'Joint', strike: 116, dipDirection: 206, dip: 90 });

  return { name: 'Kestrel Ridge', records: [...createTraverse(), ...measurements] };
}

/** Returns generated projects, oldest first. */
export function createSampleProjects(): SampleProject[] {
  return [
    {
      name: 'Coast section',
      records: createFoldSurvey({ count: 112, seed: 1, radiusDeg: 0.04, ageDays: 22 }),
    },
    {
      name: 'Adit 3 face',
      records: createFoldSurvey({ count: 20, seed: 2, radiusDeg: 0.00001, ageDays: 5 }),
    },
    {
      name: 'North pit, bench 420',
      records: createFoldSurvey({ count: 284, seed: 3, radiusDeg: 0.002, ageDays: 1 }),
    },
    createRidgeProject(),
  ];
}
