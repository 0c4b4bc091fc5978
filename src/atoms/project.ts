import { atom } from 'jotai';

import type { Project } from '@/src/domain/records/types';

export const activeProjectAtom = atom<Project | null>(null);

// Screens read these two, which unlike `updatedAt` do not change with each capture.
export const activeProjectIdAtom = atom((get) => get(activeProjectAtom)?.id ?? null);
export const activeProjectNameAtom = atom((get) => get(activeProjectAtom)?.name ?? null);
