import { useSetAtom } from 'jotai';

import { toastAtom } from '@/src/atoms/toast';

export function useToast() {
  const showToast = useSetAtom(toastAtom);

  /** Runs operation, and shows errorMessage when it rejects. Resolves to whether it succeeded. */
  async function runWithErrorToast(
    errorMessage: string,
    operation: () => Promise<unknown>,
  ): Promise<boolean> {
    try {
      await operation();
      return true;
    } catch (error) {
      console.warn(errorMessage, error);
      showToast({ tone: 'error', message: errorMessage });
      return false;
    }
  }

  return { showToast, runWithErrorToast };
}
