import { PortalProvider } from '@gorhom/portal';
import { useAtomValue } from 'jotai';
import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import { overlayCountAtom } from '@/src/atoms/overlay';

import { ConfirmationHost } from './ConfirmationHost';
import { ToastHost } from './ToastHost';

/** Draws sheets, dialogs and toasts over its children, and keeps all of them above the keyboard. */
export function OverlayHost({ children }: PropsWithChildren) {
  const hasOverlay = useAtomValue(overlayCountAtom) > 0;

  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View className="flex-1">
        <PortalProvider>
          <View
            className="flex-1"
            collapsable={false}
            importantForAccessibility={hasOverlay ? 'no-hide-descendants' : 'auto'}
          >
            {children}
          </View>
          <ConfirmationHost />
        </PortalProvider>
        <ToastHost />
      </View>
    </KeyboardAvoidingView>
  );
}
