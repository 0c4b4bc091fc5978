import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import noop from 'lodash/noop';

import { TileMapSurface } from '@/src/components/map/surfaces/TileMapSurface';
import { createExpoCaptureSound } from '@/src/services/audio/createExpoCaptureSound';
import { expoHaptics } from '@/src/services/haptics/expoHaptics';
import type { Services } from '@/src/services/Services';
import { createFakeTileStore } from '@/test/fakes/createFakeTileStore';

import { downloadFileSharer } from './browser/downloadFileSharer';
import { openPreviewConnection } from './browser/previewDatabase';
import { svgViewRasterizer } from './browser/svgViewRasterizer';
import { locationProvider, sensorSource, tileSource } from './simulator/simulatedDevice';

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
  tileSource,
  tileStore: createFakeTileStore(),
  MapSurface: TileMapSurface,
};
