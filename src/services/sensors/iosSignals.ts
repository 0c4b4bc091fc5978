import { watchHeadingAsync } from 'expo-location';
import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import noop from 'lodash/noop';

import type { HeadingAccuracy } from '@/src/domain/capture/sensorReading';
import type { InterfaceRotation } from '@/src/domain/orientation/types';

import { createSubscriptionGroup, type Subscription } from '../createSubscriptionGroup';

const ACCURACY_BY_LEVEL: HeadingAccuracy[] = ['low', 'low', 'medium', 'high'];

/** LANDSCAPE_RIGHT has the device's bottom edge on the right. */
const ROTATION_BY_ORIENTATION: Record<Orientation, InterfaceRotation> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** For iOS only: on Android the level starts at 0 and the accelerometer's status overwrites it. */
export function subscribeToSystemAccuracy(
  onAccuracy: (accuracy: HeadingAccuracy) => void,
): Subscription {
  const subscriptions = createSubscriptionGroup();
  // The watch rejects without location permission, and the signal is then missing.
  watchHeadingAsync(({ accuracy }) => onAccuracy(ACCURACY_BY_LEVEL[accuracy])).then(
    subscriptions.add,
    noop,
  );
  return subscriptions;
}

/** On iOS, the `orientation` of a DeviceMotion payload describes the device, not the interface. */
export function subscribeToInterfaceRotation(
  onRotation: (rotationDeg: InterfaceRotation) => void,
): Subscription {
  function emitRotation(orientation: Orientation): void {
    onRotation(ROTATION_BY_ORIENTATION[orientation]);
  }

  void getOrientationAsync().then(emitRotation);
  return addOrientationChangeListener((event) => emitRotation(event.orientationInfo.orientation));
}
