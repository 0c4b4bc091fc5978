import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.dipmark';

const config: ExpoConfig = {
  name: 'Dipmark',
  slug: 'dipmark',
  scheme: 'dipmark',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  // Android's default DayNight theme follows the system, so expo-system-ui is not needed.
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iPads get all four orientations from supportsTablet. Android phones are locked at run time.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      // The share sheet's "Save Image" action requires this key.
      NSPhotoLibraryAddUsageDescription: 'Dipmark saves the stereonet image that you export.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#17704a',
    },
    // Without this permission, Android 12 and later deliver sensor samples at 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#eff1ef',
        dark: { backgroundColor: '#1b1d1c' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Dipmark saves your position with each reading and uses it to correct for magnetic declination.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-sensors',
      { motionPermission: 'Dipmark uses the motion sensors to measure planes and lines.' },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY }],
  ],
};

export default config;
