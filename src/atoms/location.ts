import { atom } from 'jotai';

import { isFixCurrent, isFixPrecise } from '@/src/domain/coordinates/locationFix';
import type { LocationFix } from '@/src/domain/coordinates/types';
import { MAX_DECLINATION_FIX_AGE_MS } from '@/src/domain/north/northReference';
import { canReceiveFixes, type LocationAccess } from '@/src/services/location/LocationProvider';

export const locationAccessAtom = atom<LocationAccess>('granted');

const newestFixAtom = atom<LocationFix | null>(null);

/** The time at which the age of the newest fix was last evaluated. */
const evaluatedAtAtom = atom(0);

export const refreshFixAgeAtom = atom(null, (_get, set) => set(evaluatedAtAtom, Date.now()));

export const addFixAtom = atom(null, (get, set, fix: LocationFix) => {
  const newestTimestamp = get(newestFixAtom)?.timestamp ?? -Infinity;
  // A stored fix is in the future after the device clock has been set back.
  if (fix.timestamp >= newestTimestamp || newestTimestamp > Date.now()) set(newestFixAtom, fix);
  set(refreshFixAgeAtom);
});

/** The newest fix of the last 24 hours. It serves the magnetic model, never a record's location. */
export const recentFixAtom = atom((get) => {
  const fix = get(newestFixAtom);
  return fix && get(evaluatedAtAtom) - fix.timestamp <= MAX_DECLINATION_FIX_AGE_MS ? fix : null;
});

/** The newest fix of the last 30 seconds, while location access lasts. */
export const currentFixAtom = atom((get) => {
  const access = get(locationAccessAtom);
  if (!canReceiveFixes(access)) return null;
  const fix = get(newestFixAtom);
  return fix && isFixCurrent(fix, get(evaluatedAtAtom)) ? fix : null;
});

export const hasCurrentFixAtom = atom((get) => get(currentFixAtom) !== null);

export const fixAgeSecAtom = atom((get) => {
  const fix = get(currentFixAtom);
  return fix && Math.max(0, Math.round((get(evaluatedAtAtom) - fix.timestamp) / 1000));
});

export type LocationState = 'ready' | 'approximate' | 'searching' | 'denied' | 'servicesOff';

export const locationStateAtom = atom((get): LocationState => {
  const fix = get(currentFixAtom);
  if (fix) return isFixPrecise(fix) ? 'ready' : 'approximate';
  const access = get(locationAccessAtom);
  return access === 'granted' ? 'searching' : access;
});
