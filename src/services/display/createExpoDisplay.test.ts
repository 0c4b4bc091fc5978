import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Platform } from 'react-native';

import { PHONE_WINDOW, setWindowSize, TABLET_WINDOW } from '@/test/helpers/deviceState';

import { createExpoDisplay } from './createExpoDisplay';

it.each([
  ['phone', PHONE_WINDOW, OrientationLock.PORTRAIT_UP],
  ['tablet', TABLET_WINDOW, OrientationLock.DEFAULT],
])('sets the orientation lock of a %s on Android only', (_name, size, expectedLock) => {
  setWindowSize(size);

  createExpoDisplay().hideSplashScreen();

  expect(jest.mocked(lockAsync).mock.lastCall).toEqual(
    Platform.select({ android: [expectedLock] }),
  );
});
