import { atom } from 'jotai';

import { type CorrectedReading, createShotAngles } from '@/src/domain/capture/createDraft';
import { isSightUnstable } from '@/src/domain/capture/instrumentPose';
import type { AveragedReading } from '@/src/domain/capture/sensorReading';

import { northCorrectionAtom } from './north';

function createInstrumentAtoms() {
  /** The average of the current window. It changes at most 10 times a second. */
  const liveReadingAtom = atom<AveragedReading | null>(null);
  /** The reading that was just saved, while the readouts hold it. */
  const heldReadingAtom = atom<CorrectedReading | null>(null);

  return {
    liveReadingAtom,
    heldReadingAtom,
    isUnavailableAtom: atom(false),
    hasReadingAtom: atom((get) => get(liveReadingAtom) !== null),
    needsCalibrationAtom: atom((get) => get(liveReadingAtom)?.hasLowHeadingAccuracy ?? false),
    displayedReadingAtom: atom((get): CorrectedReading | null => {
      const heldReading = get(heldReadingAtom);
      if (heldReading) return heldReading;
      const reading = get(liveReadingAtom);
      return reading && { reading, north: get(northCorrectionAtom) };
    }),
  };
}

export type InstrumentAtoms = ReturnType<typeof createInstrumentAtoms>;

// One set per tab, so that the unfocused tab does not render the other tab's readings.
export const compassAtoms = createInstrumentAtoms();
export const theodoliteAtoms = createInstrumentAtoms();

export const sightAnglesAtom = atom((get) => {
  const displayedReading = get(theodoliteAtoms.displayedReadingAtom);
  return displayedReading && createShotAngles(displayedReading);
});

export const isSightUnstableAtom = atom((get) => {
  const sight = get(sightAnglesAtom);
  return sight !== null && isSightUnstable(sight);
});
