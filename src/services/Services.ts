import type { ComponentType } from 'react';

import type { CaptureSound } from './audio/CaptureSound';
import type { SqlConnection } from './database/SqlConnection';
import type { Display } from './display/Display';
import type { Haptics } from './haptics/Haptics';
import type { LocationProvider } from './location/LocationProvider';
import type { SensorSource } from './sensors/SensorSource';
import type { KeyValueStore } from './settings/KeyValueStore';
import type { FileSharer } from './sharing/FileSharer';
import type { ViewRasterizer } from './sharing/ViewRasterizer';
import type { MapSurfaceProps } from './tiles/MapSurface';
import type { TileSource } from './tiles/TileSource';
import type { TileStore } from './tiles/TileStore';

/** The device capabilities that an entry point passes to <App>. */
export interface Services {
  sensorSource: SensorSource;
  locationProvider: LocationProvider;
  openSqlConnection(): Promise<SqlConnection>;
  createId(): string;
  keyValueStore: KeyValueStore;
  captureSound: CaptureSound;
  haptics: Haptics;
  display: Display;
  fileSharer: FileSharer;
  viewRasterizer: ViewRasterizer;
  tileSource: TileSource;
  tileStore: TileStore;
  MapSurface: ComponentType<MapSurfaceProps>;
}
