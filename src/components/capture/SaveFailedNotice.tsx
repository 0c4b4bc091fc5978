import { useAtom, useAtomValue } from 'jotai';
import without from 'lodash/without';

import { planeNotationAtom } from '@/src/atoms/settings';
import { unsavedCapturesAtom } from '@/src/atoms/unsavedCaptures';
import { formatCount } from '@/src/domain/format/formatCount';
import { formatRecordAngles } from '@/src/domain/format/formatRecord';
import { useSaveCapture } from '@/src/hooks/capture/useSaveCapture';
import { useConfirmation } from '@/src/hooks/useConfirmation';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

export function SaveFailedNotice() {
  const [captures, setCaptures] = useAtom(unsavedCapturesAtom);
  const notation = useAtomValue(planeNotationAtom);
  const saveCapture = useSaveCapture();
  const requestConfirmation = useConfirmation();
  const subject =
    captures.length === 1
      ? formatRecordAngles(captures[0].draft, notation)
      : formatCount(captures.length, 'reading');

  function removeCaptures(): void {
    setCaptures((currentCaptures) => without(currentCaptures, ...captures));
  }

  // saveCapture adds a capture back when it fails again.
  const [retrySaving] = useExclusiveAction(() => {
    removeCaptures();
    return Promise.all(captures.map(saveCapture));
  });

  async function discardCaptures(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${subject}?`,
      message: 'What has not been saved will be lost.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) removeCaptures();
  }

  return (
    <Notice
      color="danger"
      graphic={<Icon name="alert-circle" color="danger" />}
      title="Not saved"
      message={`${subject}. Storage may be full.`}
      actions={
        <>
          <Button label="Retry" onPress={retrySaving} />
          <IconButton
            icon="close"
            label="Discard unsaved readings"
            variant="plain"
            onPress={discardCaptures}
          />
        </>
      }
    />
  );
}
