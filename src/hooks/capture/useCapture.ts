import { useStore } from 'jotai';

import type { InstrumentAtoms } from '@/src/atoms/instrument';
import { currentFixAtom, refreshFixAgeAtom } from '@/src/atoms/location';
import { northCorrectionAtom } from '@/src/atoms/north';
import { averagingMsAtom } from '@/src/atoms/settings';
import type { Capture } from '@/src/domain/capture/createDraft';
import { averageReadings, type SensorReading } from '@/src/domain/capture/sensorReading';
import type { RecordDraft } from '@/src/domain/records/types';

import { useCaptureFeedback } from './useCaptureFeedback';
import { useSaveCapture } from './useSaveCapture';
import type { SensorAccess } from './useSensorSession';
import { waitForLateFix } from './waitForLateFix';

const READOUT_HOLD_MS = 1000;

/** Resolves to null when the sensors do not deliver a full window. */
export type PendingWindow = Promise<SensorReading[] | null>;

export interface CaptureActions {
  /** Selects the averaging window that ends now, or else the first full one. */
  selectWindow(): PendingWindow;
  captureWindow(pendingWindow: PendingWindow): Promise<void>;
}

interface CaptureOptions {
  atoms: InstrumentAtoms;
  sensors: SensorAccess;
  createDraft(capture: Capture): RecordDraft;
  /** A message for the user when the typed fields do not allow a capture. */
  inputError: string | undefined;
}

export function useCapture({
  atoms,
  sensors,
  createDraft,
  inputError,
}: CaptureOptions): CaptureActions {
  const store = useStore();
  const saveCapture = useSaveCapture();
  const { rejectCapture } = useCaptureFeedback();

  function holdReadouts(capture: Capture): void {
    store.set(atoms.heldReadingAtom, capture);
    setTimeout(
      () => store.set(atoms.heldReadingAtom, (held) => (held === capture ? null : held)),
      READOUT_HOLD_MS,
    );
  }

  async function selectWindow(): PendingWindow {
    return sensors.getSession()?.waitForFullWindow(store.get(averagingMsAtom)) ?? null;
  }

  async function captureWindow(pendingWindow: PendingWindow): Promise<void> {
    if (inputError) return rejectCapture(inputError);
    const readings = await pendingWindow;
    if (!readings) return rejectCapture('The motion sensors gave no reading');

    store.set(refreshFixAgeAtom);
    const capture: Capture = {
      reading: averageReadings(readings),
      north: store.get(northCorrectionAtom),
      fix: store.get(currentFixAtom),
      capturedAt: new Date(),
    };
    const relocatedDraft = waitForLateFix(store, capture).then(
      (relocatedCapture) => relocatedCapture && createDraft(relocatedCapture),
    );
    if (await saveCapture({ draft: createDraft(capture), relocatedDraft })) holdReadouts(capture);
  }

  return { selectWindow, captureWindow };
}
