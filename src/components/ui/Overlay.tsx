import { Portal } from '@gorhom/portal';
import { useSetAtom } from 'jotai';
import { type PropsWithChildren, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { overlayCountAtom } from '@/src/atoms/overlay';

const ENTER_DURATION_MS = 180;
const ENTER_DISTANCE = 48;
const MARGIN = 20;

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'bottom' | 'center';
  maxWidth: number;
  onClose(): void;
}

/**
 * A modal panel over a scrim. It uses a portal instead of React Native's Modal, because iOS cannot
 * present another Modal or the share sheet while one is being dismissed.
 */
export function Overlay({ label, position, maxWidth, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const setOverlayCount = useSetAtom(overlayCountAtom);
  const progress = useSharedValue(0);
  const isCentered = position === 'center';

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    progress.set(withTiming(1, { duration: ENTER_DURATION_MS }));
    setOverlayCount((count) => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => {
      subscription.remove();
      setOverlayCount((count) => count - 1);
    };
  }, [progress, setOverlayCount]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: ENTER_DISTANCE * (1 - progress.get()) }],
  }));

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        className={`absolute inset-0 items-center overflow-hidden ${isCentered ? 'justify-center px-5' : 'justify-end'}`}
        style={{
          paddingTop: insets.top + MARGIN,
          paddingBottom: isCentered ? insets.bottom + MARGIN : 0,
        }}
      >
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className="flex-1 bg-scrim"
          />
        </Animated.View>
        <Animated.View style={[{ width: '100%', maxWidth, flexShrink: 1 }, panelStyle]}>
          <View
            className={`shrink overflow-hidden border-border bg-background ${isCentered ? 'rounded-3xl border' : 'rounded-t-3xl'}`}
            style={{ paddingBottom: isCentered ? 0 : insets.bottom }}
          >
            {children}
          </View>
        </Animated.View>
      </View>
    </Portal>
  );
}
