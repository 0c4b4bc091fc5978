import type { LocationFix } from './types';

const MAX_FIX_AGE_MS = 30_000;
const MAX_PRECISE_ACCURACY_M = 100;

export function isFixCurrent(fix: LocationFix, nowMs: number): boolean {
  return Math.abs(nowMs - fix.timestamp) <= MAX_FIX_AGE_MS;
}

export function isFixPrecise(fix: LocationFix): boolean {
  return fix.accuracyM !== null && fix.accuracyM <= MAX_PRECISE_ACCURACY_M;
}
