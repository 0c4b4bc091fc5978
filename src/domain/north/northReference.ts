import { millisecondsInDay } from 'date-fns/constants';

import { roundAngle } from '../orientation/angles';
import type { Settings } from '../settings/settings';
import type { MagneticField } from './magneticModel';

/** Declination barely changes within a day's travel, and 24 hours covers a shift underground. */
export const MAX_DECLINATION_FIX_AGE_MS = millisecondsInDay;

export type NorthRef = 'true' | 'magnetic';

export const NORTH_REF_LABELS: Record<NorthRef, string> = {
  true: 'True north',
  magnetic: 'Magnetic north',
};

export interface NorthCorrection {
  northRef: NorthRef;
  declinationApplied: number;
}

/** Returns null when declinationMode is automatic and modelField is null. */
export function resolveDeclination(
  settings: Settings,
  modelField: MagneticField | null,
): number | null {
  if (settings.declinationMode === 'manual') return settings.declinationDeg;
  return modelField && roundAngle(modelField.declinationDeg);
}

/** An unknown declination gives magnetic north, never true north with an assumed 0. */
export function resolveNorthCorrection(
  preferredNorthRef: NorthRef,
  declinationDeg: number | null,
): NorthCorrection {
  return preferredNorthRef === 'true' && declinationDeg !== null
    ? { northRef: 'true', declinationApplied: declinationDeg }
    : { northRef: 'magnetic', declinationApplied: 0 };
}
