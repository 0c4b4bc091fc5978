import { useAtom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { inlineToastCountAtom, toastAtom } from '@/src/atoms/toast';

import { ToastView } from './ToastView';

const LONG_DURATION_MS = 5000;
const SHORT_DURATION_MS = 2500;
/** Clears the tab bar and a screen's pinned button. */
const BOTTOM_OFFSET = 136;

/** Announces and expires the toast, and draws it unless the focused screen does. */
export function ToastHost() {
  const [toast, setToast] = useAtom(toastAtom);
  const hasInlineToast = useAtomValue(inlineToastCountAtom) > 0;
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.action || toast.tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [setToast, toast]);

  if (hasInlineToast) return null;

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <ToastView />
    </View>
  );
}
