import { roundAngle } from '../orientation/angles';
import {
  computeLineFromRake,
  computeMisfit,
  computeRake,
  isHorizontal,
  MAX_MISFIT_DEG,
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
  /** The plane and rake text at the time that rake was derived from trend and plunge. */
  derivedRakeKey?: string;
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

function parseTrendAndPlunge(values: MeasurementFormValues): Result<Line> {
  return combineResults<Line>({
    trend: parseAngle(values.trend, 'trend'),
    plunge: parseAngle(values.plunge, 'plunge'),
  });
}

function getRakeKey({ planeAzimuth, dip, rake }: MeasurementFormValues): string {
  return [planeAzimuth, dip, rake].join('/');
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

  // A rake that was only displayed must not move the line by its rounding.
  return isRakeInput(values) && values.derivedRakeKey !== getRakeKey(values)
    ? parseRake(values.rake, parsePlane(values).fields)
    : parseTrendAndPlunge(values);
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
  const misfitDeg = plane && line ? computeMisfit(plane, line) : 0;
  return misfitDeg > MAX_MISFIT_DEG ? misfitDeg : null;
}

function writeLine(values: MeasurementFormValues, line: Line | null): MeasurementFormValues {
  return line ? { ...values, trend: String(line.trend), plunge: String(line.plunge) } : values;
}

/** Writes the typed line into the fields of the other notation, before those are shown. */
export function synchronizeLineFields(values: MeasurementFormValues): MeasurementFormValues {
  if (isRakeInput(values)) return writeLine(values, parseLine(values).fields);

  const rakeDeg = getFormRake(values);
  if (rakeDeg === null) return { ...values, rake: '', derivedRakeKey: undefined };
  const rake = String(roundAngle(rakeDeg));
  return { ...values, rake, derivedRakeKey: getRakeKey({ ...values, rake }) };
}

/** Moves the line onto the typed plane, at rakeDeg from its strike. */
export function applyRake(values: MeasurementFormValues, rakeDeg: number): MeasurementFormValues {
  const plane = parsePlane(values).fields;
  return writeLine(values, plane && roundLine(computeLineFromRake(plane, rakeDeg)));
}
