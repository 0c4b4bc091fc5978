import { useRef } from 'react';

import type { CaptureActions, PendingWindow } from '@/src/hooks/capture/useCapture';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** onPress follows its own onPressOut at once. After a longer gap, that touch was cancelled. */
const MAX_RELEASE_TO_PRESS_MS = 250;

interface CaptureButtonProps {
  actions: CaptureActions;
  isDisabled: boolean;
}

/**
 * Takes the window that ends at touch-down, before the finger moves the device. Saves on release.
 */
export function CaptureButton({ actions, isDisabled }: CaptureButtonProps) {
  const lastTouch = useRef<{ pendingWindow: PendingWindow; expiresAt: number } | null>(null);

  function handlePressIn(): void {
    lastTouch.current = { pendingWindow: actions.selectWindow(), expiresAt: Infinity };
  }

  function handlePressOut(): void {
    if (lastTouch.current)
      lastTouch.current.expiresAt = performance.now() + MAX_RELEASE_TO_PRESS_MS;
  }

  function handlePress(): void {
    const touch = lastTouch.current;
    lastTouch.current = null;
    // A screen reader or a keyboard activates the button without a touch.
    const hasTouch = touch !== null && performance.now() <= touch.expiresAt;
    void actions.captureWindow(hasTouch ? touch.pendingWindow : actions.selectWindow());
  }

  return (
    <Touchable
      aria-label="Capture"
      disabled={isDisabled}
      android_disableSound
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onPress={handlePress}
      className="h-16 flex-row items-center justify-center gap-2.5 rounded-[20px] bg-primary"
    >
      <Icon name="radio-button-on" size={26} color="onPrimary" />
      <Text variant="heading" weight="bold" color="onPrimary">
        Capture
      </Text>
    </Touchable>
  );
}
