import './global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from './src/App';
import { createExpoCaptureSound } from './src/services/audio/createExpoCaptureSound';
import { openExpoConnection } from './src/services/database/openExpoConnection';
import { createExpoDisplay } from './src/services/display/createExpoDisplay';
import { expoHaptics } from './src/services/haptics/expoHaptics';
import { createExpoLocationProvider } from './src/services/location/createExpoLocationProvider';
import { createExpoSensorSource } from './src/services/sensors/createExpoSensorSource';
import type { Services } from './src/services/Services';
import { expoFileSharer } from './src/services/sharing/expoFileSharer';
import { viewShotRasterizer } from './src/services/sharing/viewShotRasterizer';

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
};

registerRootComponent(() => createElement(App, { services }));
