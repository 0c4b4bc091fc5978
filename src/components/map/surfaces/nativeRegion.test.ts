import { Platform } from 'react-native';

import { convertCameraToRegion, convertRegionToCamera } from './nativeRegion';

it('keeps the tile level of a whole zoom through a round trip', () => {
  const region = convertCameraToRegion({ lat: 45, lon: 15, zoom: 12 }, 390);

  expect(convertRegionToCamera(region, 390).zoom).toBeCloseTo(12.03);
});

it('accepts the negative longitudeDelta of a region across the antimeridian', () => {
  const region = { latitude: 0, longitude: 180, latitudeDelta: 1, longitudeDelta: 45 - 360 };

  expect(convertRegionToCamera(region, 256).zoom).toBeCloseTo(2.99);
});

it('finds the centre of the view from each platform’s region', () => {
  const region = { latitude: 30, longitude: 0, latitudeDelta: 60, longitudeDelta: 45 };

  expect(convertRegionToCamera(region, 256).lat).toBeCloseTo(Platform.OS === 'ios' ? 30 : 35.264);
});
