import { useAtomValue } from 'jotai';

import { locationAccessAtom } from '@/src/atoms/location';

import { useServices } from './useServices';
import { useToast } from './useToast';

/**
 * Returns a function that opens the system's location settings, or null when access is complete.
 */
export function useOpenLocationSettings(): (() => void) | null {
  const { locationProvider } = useServices();
  const access = useAtomValue(locationAccessAtom);
  const { runWithErrorToast } = useToast();
  if (access === 'granted') return null;

  return () =>
    runWithErrorToast('Couldn’t open the system settings.', () =>
      locationProvider.openSystemSettings(access),
    );
}
