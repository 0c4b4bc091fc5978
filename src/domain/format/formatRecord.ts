import { formatAccuracy, formatLocation } from '../coordinates/formatLocation';
import type { LocationFormat } from '../coordinates/types';
import { isHorizontal } from '../orientation/planeGeometry';
import { hasLine, hasPlane, isMeasurement } from '../records/recordFields';
import type { MeasurementKind, RecordDraft, RecordLocation } from '../records/types';
import type { PlaneNotation } from '../settings/settings';
import {
  formatHorizontalAngle,
  formatLine,
  formatPlane,
  formatVerticalAngle,
  LINE_NOTATION_LABEL,
  PLANE_NOTATION_LABELS,
} from './formatAngles';
import { formatInteger } from './formatCount';

export const MEASUREMENT_KIND_LABELS: Record<MeasurementKind, string> = {
  plane: 'Plane',
  line: 'Line',
  both: 'Both',
};

const UNLABELLED_TITLES: Record<MeasurementKind, string> = {
  ...MEASUREMENT_KIND_LABELS,
  both: 'Plane and line',
};

export interface FormattedAngle {
  type: 'plane' | 'line' | 'sight';
  label: string;
  text: string;
}

export function listFormattedAngles(
  record: RecordDraft,
  notation: PlaneNotation,
): FormattedAngle[] {
  if (!isMeasurement(record)) {
    return [
      { type: 'sight', label: 'Horizontal', text: formatHorizontalAngle(record.horizontalAngle) },
      { type: 'sight', label: 'Vertical', text: formatVerticalAngle(record.verticalAngle) },
    ];
  }

  const angles: FormattedAngle[] = [];
  if (hasPlane(record)) {
    const label = PLANE_NOTATION_LABELS[notation];
    angles.push({ type: 'plane', label, text: formatPlane(record, notation) });
  }
  if (hasLine(record)) {
    angles.push({ type: 'line', label: LINE_NOTATION_LABEL, text: formatLine(record) });
  }
  return angles;
}

/** Returns "045/30 · 093/23". A dip direction is named, because it looks like a strike. */
export function formatRecordAngles(record: RecordDraft, notation: PlaneNotation): string {
  const text = listFormattedAngles(record, notation)
    .map((angle) => angle.text)
    .join(' · ');
  const hasInclinedPlane = isMeasurement(record) && hasPlane(record) && !isHorizontal(record.dip);
  return notation === 'dipDirection' && hasInclinedPlane ? `dip dir ${text}` : text;
}

export function formatRecordTitle(record: RecordDraft): string {
  if (isMeasurement(record)) return record.label || UNLABELLED_TITLES[record.kind];
  return record.target ? `${record.station} → ${record.target}` : `Station ${record.station}`;
}

export function formatRecordLocation(location: RecordLocation, format: LocationFormat): string {
  const text = formatLocation(location, format);
  return location.accuracyM === null ? text : `${text} · ${formatAccuracy(location.accuracyM)}`;
}

export function formatAltitude({ altitude, altitudeDatum }: RecordLocation): string {
  if (altitude === null) return 'Unknown';
  const datum = altitudeDatum === 'msl' ? 'sea level' : 'the ellipsoid';
  const altitudeM = Math.round(altitude);
  return `${formatInteger(Math.abs(altitudeM))} m ${altitudeM < 0 ? 'below' : 'above'} ${datum}`;
}

/** Returns "Low accuracy · Edited", one of the two, or "". */
export function formatQualityMarks({ isLowAccuracy, editedAt }: RecordDraft): string {
  return [isLowAccuracy && 'Low accuracy', editedAt !== null && 'Edited']
    .filter(Boolean)
    .join(' · ');
}

/** True north is the norm, and has no mark. */
export function formatNorthMark({ northRef }: RecordDraft): string {
  return northRef === 'magnetic' ? 'Magnetic N' : '';
}
