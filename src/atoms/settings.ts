import { atom } from 'jotai';

import { DEFAULT_SETTINGS } from '@/src/domain/settings/settings';

export const settingsAtom = atom(DEFAULT_SETTINGS);

// Widely read fields have their own atoms, so that a change to another field renders nothing.
export const appearanceAtom = atom((get) => get(settingsAtom).appearance);
export const locationFormatAtom = atom((get) => get(settingsAtom).locationFormat);
export const planeNotationAtom = atom((get) => get(settingsAtom).planeNotation);

export const averagingMsAtom = atom((get) => get(settingsAtom).averagingSec * 1000);
