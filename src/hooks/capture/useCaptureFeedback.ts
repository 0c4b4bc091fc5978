import { useStore } from 'jotai';

import { settingsAtom } from '@/src/atoms/settings';
import { createFailureLogger } from '@/src/services/createFailureLogger';

import { useServices } from '../useServices';
import { useToast } from '../useToast';

const logFailure = createFailureLogger('Failed to play capture feedback');

/** A failure of the sound or the haptics never affects the capture. */
export function useCaptureFeedback() {
  const { captureSound, haptics } = useServices();
  const store = useStore();
  const { showToast } = useToast();

  function signalSuccess(): void {
    if (store.get(settingsAtom).soundOn) captureSound.play().catch(logFailure);
    haptics.signalSuccess().catch(logFailure);
  }

  function signalFailure(): void {
    haptics.signalError().catch(logFailure);
  }

  function rejectCapture(reason: string): void {
    signalFailure();
    showToast({ tone: 'error', message: `Nothing saved. ${reason}.` });
  }

  return { signalSuccess, signalFailure, rejectCapture };
}
