import { Platform } from 'react-native';
import type { Region } from 'react-native-maps';

import type { MapCamera } from '@/src/domain/map/camera';
import {
  convertFromWorld,
  convertToWorld,
  getWorldSize,
  TILE_SIZE,
} from '@/src/domain/map/webMercator';
import { normalizeAzimuth } from '@/src/domain/orientation/angles';

// A native map can fall back from its own zoom level to a lower cached one, but not to a higher
// one. These margins keep rounding from making the app download the level above.
const REQUESTED_ZOOM_MARGIN = 0.04;
const REPORTED_ZOOM_MARGIN = 0.01;

/**
 * Apple Maps has no zoom property, so the camera is set as a region that its width alone limits.
 */
export function convertCameraToRegion({ lat, lon, zoom }: MapCamera, width: number): Region {
  const longitudeDelta = (360 * width) / getWorldSize(zoom + REQUESTED_ZOOM_MARGIN);
  return { latitude: lat, longitude: lon, latitudeDelta: longitudeDelta / 100, longitudeDelta };
}

function getCenterLatitude({ latitude, latitudeDelta }: Region): number {
  if (Platform.OS === 'ios') return latitude;

  // Android reports the mean of the edge latitudes, which is not the centre of a Mercator view.
  const [top, bottom] = [0.5, -0.5].map(
    (ratio) => convertToWorld({ lat: latitude + ratio * latitudeDelta, lon: 0 }).y,
  );
  return convertFromWorld({ x: 0, y: (top + bottom) / 2 }).lat;
}

export function convertRegionToCamera(region: Region, width: number): MapCamera {
  // On Android, longitudeDelta is negative across the antimeridian, and 0 for the whole world.
  const longitudeDelta = normalizeAzimuth(region.longitudeDelta) || 360;

  return {
    lat: getCenterLatitude(region),
    lon: region.longitude,
    zoom: Math.log2((360 * width) / (TILE_SIZE * longitudeDelta)) - REPORTED_ZOOM_MARGIN,
  };
}
