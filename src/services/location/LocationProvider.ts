import type { LocationFix } from '@/src/domain/coordinates/types';

/** 'approximate' means that the user granted approximate location only. */
export type LocationAccess = 'granted' | 'approximate' | 'denied' | 'servicesOff';

export function canReceiveFixes(access: LocationAccess): boolean {
  return access === 'granted' || access === 'approximate';
}

export interface LocationListener {
  onAccess(access: LocationAccess): void;
  /** A fix may be hours old: judge it by its timestamp. */
  onFix(fix: LocationFix): void;
}

export interface LocationProvider {
  /** Starts location updates, and returns a function that stops them. */
  subscribe(listener: LocationListener): () => void;
  /** Opens the system screen where the user can change the given state. */
  openSystemSettings(access: LocationAccess): Promise<void>;
}
