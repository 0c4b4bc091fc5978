import minBy from 'lodash/minBy';
import sortedIndexBy from 'lodash/sortedIndexBy';

import type { NorthRef } from '../north/northReference';
import { computeTrueNorthOffset, rotateAngles } from '../north/trueNorth';
import { hasLocation } from '../records/recordFields';
import type { Measurement, MeasurementAngles } from '../records/types';

export interface PlottedMeasurement {
  record: Measurement;
  /** The record's angles from the north of the plot. */
  angles: MeasurementAngles;
}

export interface UnifiedMeasurements {
  items: PlottedMeasurement[];
  northRef: NorthRef;
  /** Magnetic records that have no known declination. */
  omittedCount: number;
}

/** references must be in capture order. */
function findNearestInTime(
  references: Measurement[],
  record: Measurement,
): Measurement | undefined {
  const index = sortedIndexBy(references, record, 'capturedAt');
  const time = Date.parse(record.capturedAt);
  return minBy(references.slice(Math.max(0, index - 1), index + 1), ({ capturedAt }) =>
    Math.abs(Date.parse(capturedAt) - time),
  );
}

/**
 * Records that share one north reference are plotted as stored; a mix is converted to true north.
 * measurements must be in capture order.
 */
export function unifyNorthReference(measurements: readonly Measurement[]): UnifiedMeasurements {
  const isAllMagnetic =
    measurements.length > 0 && measurements.every(({ northRef }) => northRef === 'magnetic');
  const northRef = isAllMagnetic ? 'magnetic' : 'true';
  const references = measurements.filter(
    (record) => record.northRef === 'true' && record.captureMethod === 'sensor',
  );

  function findOffset(record: Measurement): number | null {
    if (record.northRef === northRef) return 0;
    if (hasLocation(record)) return computeTrueNorthOffset(record);
    return findNearestInTime(references, record)?.declinationApplied ?? null;
  }

  const items: PlottedMeasurement[] = [];
  for (const record of measurements) {
    const offsetDeg = findOffset(record);
    if (offsetDeg !== null) items.push({ record, angles: rotateAngles(record, offsetDeg) });
  }
  return { items, northRef, omittedCount: measurements.length - items.length };
}
