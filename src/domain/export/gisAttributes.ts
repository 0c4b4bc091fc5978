import round from 'lodash/round';

import { computeTrueNorthOffset } from '../north/trueNorth';
import { roundAzimuth } from '../orientation/angles';
import { hasLocation, isMeasurement } from '../records/recordFields';
import type { FieldRecord, Measurement, TraverseShot } from '../records/types';
import {
  type CellValue,
  type Column,
  createRowContext,
  FRACTION_DIGIT_COUNTS,
  MEASUREMENT_COLUMNS,
  SHOT_COLUMNS,
} from './columns';

type Attributes = Record<string, CellValue>;

/** Returns azimuthDeg from true north, or null when the record has no symbol on a map. */
function computeRotation(record: FieldRecord, azimuthDeg: number | null): number | null {
  if (azimuthDeg === null || !hasLocation(record)) return null;
  return roundAzimuth(azimuthDeg + computeTrueNorthOffset(record));
}

export const GIS_MEASUREMENT_COLUMNS: Column<Measurement>[] = [
  { name: 'record_type', type: 'keyword', getValue: () => 'measurement' },
  ...MEASUREMENT_COLUMNS,
  {
    name: 'symbol_rotation',
    type: 'decimal',
    getValue: (record) => computeRotation(record, record.strike ?? record.trend),
  },
  {
    name: 'line_rotation',
    type: 'decimal',
    getValue: (record) => computeRotation(record, record.trend),
  },
];

export const GIS_SHOT_COLUMNS: Column<TraverseShot>[] = [
  { name: 'record_type', type: 'keyword', getValue: () => 'shot' },
  ...SHOT_COLUMNS,
  {
    name: 'symbol_rotation',
    type: 'decimal',
    getValue: (record) => computeRotation(record, record.horizontalAngle),
  },
];

function readAttributes<Item extends FieldRecord>(
  columns: readonly Column<Item>[],
  record: Item,
  projectName: string,
): Attributes {
  const context = createRowContext(record, projectName);
  const attributes: Attributes = {};
  for (const { name, type, getValue } of columns) {
    const value = getValue(record, context);
    attributes[name] =
      typeof value === 'number' ? round(value, FRACTION_DIGIT_COUNTS[type]) : value;
  }
  return attributes;
}

/** Returns the record's CSV columns, its type and its symbol rotations. */
export function createGisAttributes(record: FieldRecord, projectName: string): Attributes {
  return isMeasurement(record)
    ? readAttributes(GIS_MEASUREMENT_COLUMNS, record, projectName)
    : readAttributes(GIS_SHOT_COLUMNS, record, projectName);
}
