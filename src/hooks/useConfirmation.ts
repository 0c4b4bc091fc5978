import { useSetAtom } from 'jotai';

import { type Confirmation, confirmationAtom } from '@/src/atoms/confirmation';

/** Returns a function that asks before a destructive action, and resolves to the user's answer. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const setConfirmation = useSetAtom(confirmationAtom);
  return (confirmation) => new Promise((resolve) => setConfirmation({ ...confirmation, resolve }));
}
