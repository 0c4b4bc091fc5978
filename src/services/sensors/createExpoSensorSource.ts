import { DeviceMotion } from 'expo-sensors';
import noop from 'lodash/noop';
import { AppState, Dimensions, Platform } from 'react-native';

import type { HeadingAccuracy, SensorReading } from '@/src/domain/capture/sensorReading';
import { normalizeAzimuth } from '@/src/domain/orientation/angles';
import { rotateAboutScreenNormal } from '@/src/domain/orientation/rotationMatrix';
import type { InterfaceRotation } from '@/src/domain/orientation/types';

import { createSubscriptionGroup } from '../createSubscriptionGroup';
import { assessHeadingAccuracy, createAccuracyFilter } from './headingAccuracy';
import { subscribeToInterfaceRotation, subscribeToSystemAccuracy } from './iosSignals';
import type { SensorListener, SensorSource } from './SensorSource';
import { type MotionSample, subscribeToMotion } from './subscribeToMotion';

/** Makes y the long axis on Android tablets whose natural orientation is landscape. */
function remapAndroidAxes({
  matrix,
  displayRotationDeg,
}: MotionSample): Pick<SensorReading, 'matrix' | 'interfaceRotationDeg'> {
  const { width, height } = Dimensions.get('screen');
  const isLandscape = width > height;
  const isQuarterTurn = Math.abs(displayRotationDeg) === 90;
  const longAxisOffsetDeg = isLandscape === isQuarterTurn ? 0 : 90;
  const interfaceRotationDeg = normalizeAzimuth(displayRotationDeg - longAxisOffsetDeg);

  return {
    matrix: rotateAboutScreenNormal(matrix, longAxisOffsetDeg),
    interfaceRotationDeg: interfaceRotationDeg as InterfaceRotation,
  };
}

function subscribeToReadings({ onReading, getExpectedIntensityUt }: SensorListener): () => void {
  const subscriptions = createSubscriptionGroup();
  const filterAccuracy = createAccuracyFilter();
  let systemAccuracy: HeadingAccuracy | null = null;
  let iosRotationDeg: InterfaceRotation = 0;

  function handleSample(sample: MotionSample): void {
    const { matrix, magneticField } = sample;
    const timestamp = performance.now();
    const accuracy = assessHeadingAccuracy({
      matrix,
      magneticField,
      expectedIntensityUt: getExpectedIntensityUt(),
      systemAccuracy,
    });
    const orientation =
      Platform.OS === 'android'
        ? remapAndroidAxes(sample)
        : { matrix, interfaceRotationDeg: iosRotationDeg };

    onReading({ ...orientation, headingAccuracy: filterAccuracy(accuracy, timestamp), timestamp });
  }

  subscriptions.add(subscribeToMotion(handleSample));
  if (Platform.OS === 'ios') {
    subscriptions.add(subscribeToSystemAccuracy((accuracy) => (systemAccuracy = accuracy)));
    subscriptions.add(subscribeToInterfaceRotation((rotation) => (iosRotationDeg = rotation)));
  }
  return subscriptions.remove;
}

/**
 * Listening needs no permission. DeviceMotion.requestPermissionsAsync asks for fitness tracking.
 */
export function createExpoSensorSource(): SensorSource {
  if (Platform.OS === 'android') {
    // DeviceMotion registers its sensors on resume even with no listener. Removing one stops them.
    AppState.addEventListener('change', (state) => {
      if (state === 'active') DeviceMotion.addListener(noop).remove();
    });
  }
  return { subscribe: subscribeToReadings };
}
