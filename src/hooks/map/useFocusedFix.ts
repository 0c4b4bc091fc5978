import { useIsFocused } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';

import { currentFixAtom } from '@/src/atoms/location';
import type { LocationFix } from '@/src/domain/coordinates/types';

const noFixAtom = atom(() => null);

/**
 * Returns the current fix while the screen is focused, so a hidden map does not render each fix.
 */
export function useFocusedFix(): LocationFix | null {
  return useAtomValue<LocationFix | null>(useIsFocused() ? currentFixAtom : noFixAtom);
}
