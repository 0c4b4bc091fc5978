import { useStore } from 'jotai';

import { planeNotationAtom } from '@/src/atoms/settings';
import { type PendingCapture, unsavedCapturesAtom } from '@/src/atoms/unsavedCaptures';
import { formatRecordAngles } from '@/src/domain/format/formatRecord';
import type { FieldRecord } from '@/src/domain/records/types';

import { useRepository } from '../useRepository';
import { useToast } from '../useToast';
import { useCaptureFeedback } from './useCaptureFeedback';

/**
 * Returns a function that writes a capture, confirms it after the commit, and resolves to whether
 * it was saved. A capture that fails is added to unsavedCapturesAtom.
 */
export function useSaveCapture(): (capture: PendingCapture) => Promise<boolean> {
  const repository = useRepository();
  const store = useStore();
  const { signalSuccess, signalFailure } = useCaptureFeedback();
  const { showToast, runWithErrorToast } = useToast();

  function showSavedToast(record: FieldRecord): void {
    const angles = formatRecordAngles(record, store.get(planeNotationAtom));
    const undoCapture = () =>
      runWithErrorToast('Couldn’t undo. The record is still saved.', async () => {
        await repository.deleteRecord(record.id);
        showToast({ tone: 'info', message: `Removed ${angles}` });
      });

    showToast({
      tone: 'success',
      message: `Saved ${angles}${record.isLowAccuracy ? '\nLow accuracy' : ''}`,
      action: { label: 'Undo', onPress: undoCapture },
    });
  }

  async function applyLateFix(recordId: string, capture: PendingCapture): Promise<void> {
    const relocatedDraft = await capture.relocatedDraft;
    if (!relocatedDraft) return;
    await runWithErrorToast('Couldn’t add the location to a saved record.', () =>
      repository.updateRecord(recordId, (record) =>
        record.editedAt === null ? { ...record, ...relocatedDraft } : record,
      ),
    );
  }

  return async function saveCapture(capture) {
    let record: FieldRecord;
    try {
      record = await repository.addRecord(capture.draft);
    } catch (error) {
      console.warn('Failed to write a capture', error);
      store.set(unsavedCapturesAtom, (captures) => [...captures, capture]);
      // The previous capture's toast would read as a confirmation of this one.
      showToast(null);
      signalFailure();
      return false;
    }

    signalSuccess();
    showSavedToast(record);
    void applyLateFix(record.id, capture);
    return true;
  };
}
