import type { createStore } from 'jotai';

import { currentFixAtom } from '@/src/atoms/location';
import { magneticFieldAtom } from '@/src/atoms/north';
import { settingsAtom } from '@/src/atoms/settings';
import type { Capture } from '@/src/domain/capture/createDraft';
import { isFixPrecise } from '@/src/domain/coordinates/locationFix';
import type { LocationFix } from '@/src/domain/coordinates/types';
import { resolveDeclination, resolveNorthCorrection } from '@/src/domain/north/northReference';

const MAX_FIX_DELAY_MS = 30_000;

type Store = ReturnType<typeof createStore>;

function waitForPreciseFix(store: Store): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting(null), MAX_FIX_DELAY_MS);
    const unsubscribe = store.sub(currentFixAtom, () => {
      const fix = store.get(currentFixAtom);
      if (fix && isFixPrecise(fix)) finishWaiting(fix);
    });

    function finishWaiting(fix: LocationFix | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(fix);
    }
  });
}

/**
 * Users unlock the phone and capture before the receiver has a fix. Resolves to the capture with
 * the first precise fix of the next 30 s and its declination, or to null when none is needed or
 * none arrives.
 */
export async function waitForLateFix(store: Store, capture: Capture): Promise<Capture | null> {
  if (capture.fix && isFixPrecise(capture.fix)) return null;

  const settingsAtCapture = store.get(settingsAtom);
  const fix = await waitForPreciseFix(store);
  // Timers pause in the background, so the fix's own timestamp decides.
  if (!fix || fix.timestamp - capture.capturedAt.getTime() > MAX_FIX_DELAY_MS) return null;

  const declinationDeg = resolveDeclination(settingsAtCapture, store.get(magneticFieldAtom));
  const north = resolveNorthCorrection(settingsAtCapture.northRef, declinationDeg);
  return { ...capture, fix, north };
}
