import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import noop from 'lodash/noop';

import { createExpoCaptureSound } from '@/src/services/audio/createExpoCaptureSound';
import { expoHaptics } from '@/src/services/haptics/expoHaptics';
import type { Services } from '@/src/services/Services';

import { downloadFileSharer } from './browser/downloadFileSharer';
import { openPreviewConnection } from './browser/previewDatabase';
import { svgViewRasterizer } from './browser/svgViewRasterizer';
import { locationProvider, sensorSource } from './simulator/simulatedDevice';

export const previewServices: Services = {
  sensorSource,
  locationProvider,
  openSqlConnection: openPreviewConnection,
  createId: randomUUID,
  keyValueStore: AsyncStorage,
  captureSound: createExpoCaptureSound(),
  haptics: expoHaptics,
  display: { hideSplashScreen: noop, acquireWakeLock: () => noop },
  fileSharer: downloadFileSharer,
  viewRasterizer: svgViewRasterizer,
};
