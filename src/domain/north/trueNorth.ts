import { millisecondsInDay } from 'date-fns/constants';
import memoize from 'lodash/memoize';

import type { Coordinates } from '../coordinates/types';
import { createMeasurementAngles, hasLine, hasPlane } from '../records/recordFields';
import type { CommonRecordFields, MeasurementAngles } from '../records/types';
import { computeDeclination } from './magneticModel';

// Nearby records share one evaluation of the model, which is too slow to run for each of them.
const CELL_SIZE_DEG = 0.05;
const PERIOD_MS = 30 * millisecondsInDay;

const computeCellDeclination = memoize(
  (latIndex: number, lonIndex: number, periodIndex: number) =>
    computeDeclination(
      { lat: latIndex * CELL_SIZE_DEG, lon: lonIndex * CELL_SIZE_DEG, altitude: null },
      new Date(periodIndex * PERIOD_MS),
    ),
  (...indexes) => indexes.join(),
);

/** Returns the angle that converts the record's azimuths to true north when added to them. */
export function computeTrueNorthOffset(record: CommonRecordFields & Coordinates): number {
  if (record.northRef === 'true') return 0;

  return computeCellDeclination(
    Math.round(record.lat / CELL_SIZE_DEG),
    Math.round(record.lon / CELL_SIZE_DEG),
    Math.round(Date.parse(record.capturedAt) / PERIOD_MS),
  );
}

export function rotateAngles(angles: MeasurementAngles, offsetDeg: number): MeasurementAngles {
  if (offsetDeg === 0) return angles;

  return createMeasurementAngles(
    hasPlane(angles) ? { strike: angles.strike + offsetDeg, dip: angles.dip } : null,
    hasLine(angles) ? { trend: angles.trend + offsetDeg, plunge: angles.plunge } : null,
  );
}
