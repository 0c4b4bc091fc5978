import { millisecondsInDay } from 'date-fns/constants';
import { model as createModel } from 'geomagnetism';
import memoize from 'lodash/memoize';

import type { Position } from '../coordinates/types';

const MODEL_EXPIRY_DATE = new Date('2029-11-13T03:00:00Z');

export interface MagneticField {
  /** East-positive. */
  declinationDeg: number;
  intensityUt: number;
}

// An expired model extrapolates, and geomagnetism logs an error each time it builds one.
const getModelForDay = memoize((dayIndex: number) =>
  createModel(new Date(dayIndex * millisecondsInDay), { allowOutOfBoundsModel: true }),
);

/** Evaluates the World Magnetic Model. */
export function computeMagneticField({ lat, lon, altitude }: Position, date: Date): MagneticField {
  const altitudeKm = (altitude ?? 0) / 1000;
  const field = getModelForDay(Math.floor(date.getTime() / millisecondsInDay)).point([
    lat,
    lon,
    altitudeKm,
  ]);
  return { declinationDeg: field.decl, intensityUt: field.f / 1000 };
}

export function computeDeclination(position: Position, date: Date): number {
  return computeMagneticField(position, date).declinationDeg;
}

export function isMagneticModelExpired(date: Date): boolean {
  return date > MODEL_EXPIRY_DATE;
}
