import { atom } from 'jotai';

import { computeMagneticField } from '@/src/domain/north/magneticModel';
import { resolveDeclination, resolveNorthCorrection } from '@/src/domain/north/northReference';

import { recentFixAtom } from './location';
import { settingsAtom } from './settings';

/** Evaluated once per fix, not per sensor sample. */
export const magneticFieldAtom = atom((get) => {
  const fix = get(recentFixAtom);
  return fix && computeMagneticField(fix, new Date(fix.timestamp));
});

export const declinationAtom = atom((get) =>
  resolveDeclination(get(settingsAtom), get(magneticFieldAtom)),
);

export const northCorrectionAtom = atom((get) =>
  resolveNorthCorrection(get(settingsAtom).northRef, get(declinationAtom)),
);
