import { convertToUtm, getEpsgCode, type UtmCoordinates } from '../coordinates/utm';
import { isHorizontal } from '../orientation/planeGeometry';
import { getRake, hasLocation } from '../records/recordFields';
import type { FieldRecord, Measurement, TraverseShot } from '../records/types';

export type CellValue = string | number | boolean | null;

/** 'text' is typed by the user, and a 'keyword' is written by the app. */
export type ColumnType =
  'text' | 'keyword' | 'boolean' | 'integer' | 'decimal' | 'accuracy' | 'coordinate';

export const FRACTION_DIGIT_COUNTS: Partial<Record<ColumnType, number>> = {
  integer: 0,
  decimal: 1,
  accuracy: 2,
  coordinate: 6,
};

/** Values that several columns of one row share. */
export interface RowContext {
  projectName: string;
  utm: UtmCoordinates | null;
}

export interface Column<Item> {
  name: string;
  type: ColumnType;
  getValue(record: Item, context: RowContext): CellValue;
}

export function createRowContext(record: FieldRecord, projectName: string): RowContext {
  return { projectName, utm: hasLocation(record) ? convertToUtm(record) : null };
}

const TIME_COLUMN: Column<FieldRecord> = {
  name: 'captured_at',
  type: 'keyword',
  getValue: (record) => record.capturedAt,
};

const NORTH_COLUMNS: Column<FieldRecord>[] = [
  { name: 'north_ref', type: 'keyword', getValue: (record) => record.northRef },
  { name: 'declination', type: 'decimal', getValue: (record) => record.declinationApplied },
];

const TRAILING_COLUMNS: Column<FieldRecord>[] = [
  { name: 'latitude', type: 'coordinate', getValue: (record) => record.lat },
  { name: 'longitude', type: 'coordinate', getValue: (record) => record.lon },
  { name: 'accuracy_m', type: 'accuracy', getValue: (record) => record.accuracyM },
  { name: 'altitude_m', type: 'decimal', getValue: (record) => record.altitude },
  { name: 'altitude_datum', type: 'keyword', getValue: (record) => record.altitudeDatum },
  { name: 'utm_zone', type: 'keyword', getValue: (_, { utm }) => utm && utm.zone + utm.band },
  { name: 'easting', type: 'integer', getValue: (_, { utm }) => utm && utm.easting },
  { name: 'northing', type: 'integer', getValue: (_, { utm }) => utm && utm.northing },
  { name: 'epsg', type: 'integer', getValue: (_, { utm }) => utm && getEpsgCode(utm) },
  { name: 'rms_deviation_deg', type: 'decimal', getValue: (record) => record.rmsDeviationDeg },
  { name: 'low_accuracy', type: 'boolean', getValue: (record) => record.isLowAccuracy },
  { name: 'edited', type: 'boolean', getValue: (record) => record.editedAt !== null },
  { name: 'edited_at', type: 'keyword', getValue: (record) => record.editedAt },
  { name: 'notes', type: 'text', getValue: (record) => record.notes },
  { name: 'project', type: 'text', getValue: (_, { projectName }) => projectName },
  { name: 'id', type: 'keyword', getValue: (record) => record.id },
];

export const MEASUREMENT_COLUMNS: Column<Measurement>[] = [
  TIME_COLUMN,
  { name: 'kind', type: 'keyword', getValue: (record) => record.kind },
  { name: 'label', type: 'text', getValue: (record) => record.label },
  { name: 'strike', type: 'decimal', getValue: (record) => record.strike },
  { name: 'dip', type: 'decimal', getValue: (record) => record.dip },
  { name: 'dip_direction', type: 'decimal', getValue: (record) => record.dipDirection },
  { name: 'trend', type: 'decimal', getValue: (record) => record.trend },
  { name: 'plunge', type: 'decimal', getValue: (record) => record.plunge },
  { name: 'rake', type: 'decimal', getValue: getRake },
  { name: 'horizontal', type: 'boolean', getValue: ({ dip }) => dip !== null && isHorizontal(dip) },
  ...NORTH_COLUMNS,
  { name: 'azimuth_raw', type: 'decimal', getValue: (record) => record.azimuthRaw },
  ...TRAILING_COLUMNS,
  { name: 'capture_method', type: 'keyword', getValue: (record) => record.captureMethod },
];

export const SHOT_COLUMNS: Column<TraverseShot>[] = [
  TIME_COLUMN,
  { name: 'station', type: 'text', getValue: (record) => record.station },
  { name: 'target', type: 'text', getValue: (record) => record.target },
  { name: 'horizontal_angle', type: 'decimal', getValue: (record) => record.horizontalAngle },
  { name: 'vertical_angle', type: 'decimal', getValue: (record) => record.verticalAngle },
  ...NORTH_COLUMNS,
  ...TRAILING_COLUMNS,
];
