import { atom } from 'jotai';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

export const confirmationAtom = atom<PendingConfirmation | null>(null);
