import { roundAngle } from '../orientation/angles';
import {
  computeLineFromRake,
  computeMisfit,
  computeRake,
  isHorizontal,
  isLineInPlane,
  roundLine,
  roundPlane,
} from '../orientation/planeGeometry';
import type { Line, Plane } from '../orientation/types';
import { createMeasurementAngles } from '../records/recordFields';
import type { MeasurementAngles, MeasurementKind } from '../records/types';
import type { PlaneNotation } from '../settings/settings';
import { parseAngle } from '../validation/parseAngle';
import { parseText } from '../validation/parseText';
import { combineResults, countErrors, type FormResult } from './formResult';

export interface MeasurementFields extends MeasurementAngles {
  label: string;
  notes: string;
}

export interface MeasurementFormValues {
  kind: MeasurementKind;
  /** What planeAzimuth means. It stays fixed when the setting changes while the form is open. */
  planeNotation: PlaneNotation;
  planeAzimuth: string;
  dip: string;
  /** Applies when kind is 'both'. */
  lineNotation: 'trend' | 'rake';
  trend: string;
  plunge: string;
  rake: string;
  label: string;
  notes: string;
}

type Result<Fields> = FormResult<MeasurementFormValues, Fields>;

export function createMeasurementFormValues(
  fields: Partial<MeasurementFields> & { kind: MeasurementKind },
  planeNotation: PlaneNotation,
): MeasurementFormValues {
  return {
    kind: fields.kind,
    planeNotation,
    planeAzimuth: String(fields[planeNotation] ?? ''),
    dip: String(fields.dip ?? ''),
    lineNotation: 'trend',
    trend: String(fields.trend ?? ''),
    plunge: String(fields.plunge ?? ''),
    rake: '',
    label: fields.label ?? '',
    notes: fields.notes ?? '',
  };
}

export function isRakeInput({ kind, lineNotation }: MeasurementFormValues): boolean {
  return kind === 'both' && lineNotation === 'rake';
}

function parsePlane(values: MeasurementFormValues): Result<Plane> {
  if (values.kind === 'line') return { fields: null, errors: {} };

  const { fields, errors } = combineResults<{ planeAzimuth: number; dip: number }>({
    planeAzimuth: parseAngle(values.planeAzimuth, values.planeNotation),
    dip: parseAngle(values.dip, 'dip'),
  });
  if (!fields) return { fields, errors };

  const strike = fields.planeAzimuth - (values.planeNotation === 'dipDirection' ? 90 : 0);
  return { fields: roundPlane({ strike, dip: fields.dip }), errors };
}

function parseRake(text: string, plane: Plane | null): Result<Line> {
  if (plane && isHorizontal(plane.dip)) {
    return { fields: null, errors: { rake: 'A horizontal plane has no rake. Enter a trend.' } };
  }
  const rake = parseAngle(text, 'rake');
  const line = plane && rake.value !== undefined ? computeLineFromRake(plane, rake.value) : null;
  return { fields: line && roundLine(line), errors: { rake: rake.error } };
}

function parseLine(values: MeasurementFormValues): Result<Line> {
  if (values.kind === 'plane') return { fields: null, errors: {} };
  if (isRakeInput(values)) return parseRake(values.rake, parsePlane(values).fields);

  return combineResults<Line>({
    trend: parseAngle(values.trend, 'trend'),
    plunge: parseAngle(values.plunge, 'plunge'),
  });
}

export function parseMeasurementForm(values: MeasurementFormValues): Result<MeasurementFields> {
  const plane = parsePlane(values);
  const line = parseLine(values);
  const text = combineResults<{ label: string; notes: string }>({
    label: parseText(values.label, 'label'),
    notes: parseText(values.notes, 'notes'),
  });
  const errors = { ...plane.errors, ...line.errors, ...text.errors };
  if (!text.fields || countErrors(errors) > 0) return { fields: null, errors };

  const angles = createMeasurementAngles(plane.fields, line.fields);
  return { fields: { ...angles, ...text.fields }, errors };
}

export function getFormRake(values: MeasurementFormValues): number | null {
  const plane = parsePlane(values).fields;
  const line = parseLine(values).fields;
  return plane && line && computeRake(plane, line);
}

/** Returns the angle between the typed line and plane when it exceeds the tolerance, or null. */
export function getFormMisfit(values: MeasurementFormValues): number | null {
  const plane = parsePlane(values).fields;
  const line = parseLine(values).fields;
  return plane && line && !isLineInPlane(plane, line) ? computeMisfit(plane, line) : null;
}

/** Writes the typed line into the fields of the other notation, before those are shown. */
export function synchronizeLineFields(values: MeasurementFormValues): MeasurementFormValues {
  const line = parseLine(values).fields;
  if (!line) return values;
  if (isRakeInput(values)) {
    return { ...values, trend: String(line.trend), plunge: String(line.plunge) };
  }
  const rakeDeg = getFormRake(values);
  return { ...values, rake: rakeDeg === null ? '' : String(roundAngle(rakeDeg)) };
}

/** Moves the line onto the typed plane, at rakeDeg from its strike. */
export function applyRake(values: MeasurementFormValues, rakeDeg: number): MeasurementFormValues {
  const rakeValues = { ...values, lineNotation: 'rake', rake: rakeDeg.toFixed(1) } as const;
  return { ...synchronizeLineFields(rakeValues), lineNotation: values.lineNotation };
}
