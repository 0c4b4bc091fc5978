import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import uniqueId from 'lodash/uniqueId';
import { Dimensions, Platform } from 'react-native';

import { createFailureLogger } from '../createFailureLogger';
import type { Display } from './Display';

const MIN_TABLET_WIDTH = 600;

/** On Android these calls reject while the activity is being recreated. */
const logFailure = createFailureLogger('Failed to configure the display');

function applyOrientationLock(): void {
  const { width, height } = Dimensions.get('screen');
  const isPhone = Math.min(width, height) < MIN_TABLET_WIDTH;
  lockAsync(isPhone ? OrientationLock.PORTRAIT_UP : OrientationLock.DEFAULT).catch(logFailure);
}

/**
 * Holds the splash screen, and locks Android phones to portrait. Info.plist does so for iPhones.
 */
export function createExpoDisplay(): Display {
  void SplashScreen.preventAutoHideAsync();
  // A foldable changes between a phone and a tablet.
  if (Platform.OS === 'android') Dimensions.addEventListener('change', applyOrientationLock);

  return {
    hideSplashScreen() {
      // The lock belongs to the activity, which Android can recreate in a running process.
      if (Platform.OS === 'android') applyOrientationLock();
      SplashScreen.hide();
    },
    acquireWakeLock() {
      const tag = uniqueId('wakeLock');
      activateKeepAwakeAsync(tag).catch(logFailure);
      return () => void deactivateKeepAwake(tag).catch(logFailure);
    },
  };
}
