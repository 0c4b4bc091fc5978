import { useRef, useState } from 'react';

/** Wraps an asynchronous action so that a second press is ignored until the first has ended. */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<unknown>,
): [runAction: (...parameters: Arguments) => Promise<void>, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can arrive before the state has rendered.
  const isLocked = useRef(false);

  async function runAction(...parameters: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
