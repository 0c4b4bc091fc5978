import { atom } from 'jotai';

import type { RecordDraft } from '@/src/domain/records/types';

export interface PendingCapture {
  draft: RecordDraft;
  /** The draft with a fix that arrived shortly after the capture, or null when there was none. */
  relocatedDraft: Promise<RecordDraft | null>;
}

/** Captures whose write failed, kept for Retry. */
export const unsavedCapturesAtom = atom<PendingCapture[]>([]);
