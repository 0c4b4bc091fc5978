import './global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from './src/App';
import { NativeMapSurface } from './src/components/map/surfaces/NativeMapSurface';
import { TileMapSurface } from './src/components/map/surfaces/TileMapSurface';
import { createExpoCaptureSound } from './src/services/audio/createExpoCaptureSound';
import { openExpoConnection } from './src/services/database/openExpoConnection';
import { createExpoDisplay } from './src/services/display/createExpoDisplay';
import { expoHaptics } from './src/services/haptics/expoHaptics';
import { createExpoLocationProvider } from './src/services/location/createExpoLocationProvider';
import { createExpoSensorSource } from './src/services/sensors/createExpoSensorSource';
import type { Services } from './src/services/Services';
import { expoFileSharer } from './src/services/sharing/expoFileSharer';
import { viewShotRasterizer } from './src/services/sharing/viewShotRasterizer';
import { createExpoTileStore } from './src/services/tiles/createExpoTileStore';
import { createHttpTileSource } from './src/services/tiles/createHttpTileSource';

// On Android, react-native-maps crashes without a Google Maps key, even with custom tiles only.
const canUseNativeMap =
  Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY);

const services: Services = {
  sensorSource: createExpoSensorSource(),
  locationProvider: createExpoLocationProvider(),
  openSqlConnection: openExpoConnection,
  createId: randomUUID,
  keyValueStore: AsyncStorage,
  captureSound: createExpoCaptureSound(),
  haptics: expoHaptics,
  display: createExpoDisplay(),
  fileSharer: expoFileSharer,
  viewRasterizer: viewShotRasterizer,
  tileSource: createHttpTileSource({
    urlTemplate:
      process.env.EXPO_PUBLIC_TILE_URL_TEMPLATE || 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
    attribution: process.env.EXPO_PUBLIC_TILE_ATTRIBUTION || '© OpenStreetMap contributors',
  }),
  tileStore: createExpoTileStore(),
  MapSurface: canUseNativeMap ? NativeMapSurface : TileMapSurface,
};

registerRootComponent(() => createElement(App, { services }));
