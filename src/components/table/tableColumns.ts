import type { ColorName } from '@/src/constants/theme';
import {
  formatAccuracy,
  formatLocation,
  LOCATION_FORMAT_LABELS,
} from '@/src/domain/coordinates/formatLocation';
import type { LocationFormat } from '@/src/domain/coordinates/types';
import {
  formatHorizontalAngle,
  formatLine,
  formatPlane,
  formatVerticalAngle,
  LINE_NOTATION_LABEL,
  PLANE_NOTATION_LABELS,
} from '@/src/domain/format/formatAngles';
import { formatClockTime, formatShortDate } from '@/src/domain/format/formatDate';
import {
  formatNorthMark,
  formatQualityMarks,
  MEASUREMENT_KIND_LABELS,
} from '@/src/domain/format/formatRecord';
import { hasLine, hasLocation, hasPlane } from '@/src/domain/records/recordFields';
import {
  getLocationSortKey,
  getOrientationSortKey,
  getTextSortKey,
} from '@/src/domain/records/sortKeys';
import type { SortKey } from '@/src/domain/records/sortRecords';
import type { FieldRecord, Measurement, TraverseShot } from '@/src/domain/records/types';
import type { PlaneNotation } from '@/src/domain/settings/settings';

interface TableCell {
  text: string | null;
  color?: ColorName;
  /** A smaller second line. */
  note?: string;
  noteColor?: ColorName;
}

export interface TableColumn<Item> {
  id: string;
  title: string;
  /** The minimum, in points at the default text size. */
  width: number;
  /** In a narrow table, the 'name' and 'angle' columns come first. */
  role: 'name' | 'angle' | 'detail';
  getSortKey(record: Item): SortKey;
  getCell(record: Item): TableCell;
}

export const TIME_COLUMN: TableColumn<FieldRecord> = {
  id: 'time',
  title: 'Time',
  width: 68,
  role: 'detail',
  getSortKey: (record) => record.capturedAt,
  getCell: ({ capturedAt }) => ({
    text: formatClockTime(capturedAt),
    note: formatShortDate(capturedAt),
  }),
};

function createNameColumn<Item extends FieldRecord>(
  title: string,
  getName: (record: Item) => string,
): TableColumn<Item> {
  return {
    id: 'name',
    title,
    width: 112,
    role: 'name',
    getSortKey: (record) => getTextSortKey(getName(record)),
    getCell: (record) => ({
      text: getName(record) || null,
      note: formatQualityMarks(record),
      noteColor: record.isLowAccuracy ? 'warning' : 'secondary',
    }),
  };
}

function createLocationColumns(format: LocationFormat): TableColumn<FieldRecord>[] {
  return [
    {
      id: 'location',
      title: LOCATION_FORMAT_LABELS[format],
      width: 220,
      role: 'detail',
      getSortKey: (record) => getLocationSortKey(record, format),
      getCell: (record) => ({
        text: formatLocation(record, format),
        color: hasLocation(record) ? 'text' : 'secondary',
      }),
    },
    {
      id: 'accuracy',
      title: 'Accuracy',
      width: 80,
      role: 'detail',
      getSortKey: (record) => record.accuracyM,
      getCell: ({ accuracyM }) => ({ text: accuracyM === null ? null : formatAccuracy(accuracyM) }),
    },
  ];
}

export function createMeasurementColumns(
  locationFormat: LocationFormat,
  notation: PlaneNotation,
): TableColumn<Measurement>[] {
  return [
    TIME_COLUMN,
    {
      id: 'kind',
      title: 'Type',
      width: 52,
      role: 'detail',
      getSortKey: (record) => record.kind,
      getCell: ({ kind, captureMethod }) => ({
        text: MEASUREMENT_KIND_LABELS[kind],
        note: captureMethod === 'manual' ? 'Typed' : '',
      }),
    },
    createNameColumn('Label', (record) => record.label),
    {
      id: 'plane',
      title: PLANE_NOTATION_LABELS[notation],
      width: 86,
      role: 'angle',
      getSortKey: (record) => getOrientationSortKey(record[notation], record.dip),
      getCell: (record) =>
        hasPlane(record)
          ? { text: formatPlane(record, notation), color: 'primary', note: formatNorthMark(record) }
          : { text: null },
    },
    {
      id: 'line',
      title: LINE_NOTATION_LABEL,
      width: 100,
      role: 'angle',
      getSortKey: (record) => getOrientationSortKey(record.trend, record.plunge),
      getCell: (record) =>
        hasLine(record)
          ? { text: formatLine(record), color: 'line', note: formatNorthMark(record) }
          : { text: null },
    },
    ...createLocationColumns(locationFormat),
  ];
}

export function createShotColumns(locationFormat: LocationFormat): TableColumn<TraverseShot>[] {
  return [
    TIME_COLUMN,
    { ...createNameColumn<TraverseShot>('Station', (record) => record.station), width: 84 },
    {
      id: 'target',
      title: 'Target',
      width: 64,
      role: 'name',
      getSortKey: (record) => getTextSortKey(record.target),
      getCell: (record) => ({ text: record.target || null }),
    },
    {
      id: 'horizontalAngle',
      title: 'Horizontal',
      width: 84,
      role: 'angle',
      getSortKey: (record) => record.horizontalAngle,
      getCell: (record) => ({
        text: formatHorizontalAngle(record.horizontalAngle),
        note: formatNorthMark(record),
      }),
    },
    {
      id: 'verticalAngle',
      title: 'Vertical',
      width: 70,
      role: 'angle',
      getSortKey: (record) => record.verticalAngle,
      getCell: (record) => ({ text: formatVerticalAngle(record.verticalAngle) }),
    },
    ...createLocationColumns(locationFormat),
  ];
}
