import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import type { InstrumentAtoms } from '@/src/atoms/instrument';
import { inlineToastCountAtom } from '@/src/atoms/toast';
import { unsavedCapturesAtom } from '@/src/atoms/unsavedCaptures';

import { ToastView } from '../ui/ToastView';
import { CalibrationNotice } from './CalibrationNotice';
import { SaveFailedNotice } from './SaveFailedNotice';

interface CaptureNoticesProps {
  atoms: InstrumentAtoms;
  screenNotice: ReactNode;
}

/** The most urgent notice and the toast, over the bottom edge of the parent view. */
export function CaptureNotices({ atoms, screenNotice }: CaptureNoticesProps) {
  const hasUnsavedCaptures = useAtomValue(unsavedCapturesAtom).length > 0;
  const setInlineToastCount = useSetAtom(inlineToastCountAtom);
  const isFocused = useIsFocused();

  useFocusEffect(
    useCallback(() => {
      setInlineToastCount((count) => count + 1);
      return () => setInlineToastCount((count) => count - 1);
    }, [setInlineToastCount]),
  );

  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 bottom-0 items-center">
      <View pointerEvents="box-none" className="w-full max-w-[480px] gap-2">
        {hasUnsavedCaptures ? (
          <SaveFailedNotice />
        ) : (
          screenNotice || <CalibrationNotice atoms={atoms} />
        )}
        {isFocused && <ToastView />}
      </View>
    </View>
  );
}
