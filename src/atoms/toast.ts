import { atom } from 'jotai';

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'info';
  action?: { label: string; onPress(): void };
}

export const toastAtom = atom<Toast | null>(null);

/** The number of focused screens that position the toast themselves. */
export const inlineToastCountAtom = atom(0);
