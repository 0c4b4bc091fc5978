import { useStore } from 'jotai';

import { settingsAtom } from '@/src/atoms/settings';

import { useServices } from '../useServices';

function logFailure(error: unknown): void {
  console.warn('Failed to play capture feedback', error);
}

/** Sound and haptics. Their failure never affects the capture. */
export function useCaptureFeedback() {
  const { captureSound, haptics } = useServices();
  const store = useStore();

  return {
    signalSaved(): void {
      if (store.get(settingsAtom).soundOn) captureSound.play().catch(logFailure);
      haptics.signalSuccess().catch(logFailure);
    },
    signalFailure(): void {
      haptics.signalError().catch(logFailure);
    },
  };
}
