import throttle from 'lodash/throttle';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type Region, UrlTile } from 'react-native-maps';

import { MAX_ZOOM } from '@/src/domain/map/camera';
import { TILE_SIZE } from '@/src/domain/map/webMercator';
import { useServices } from '@/src/hooks/useServices';
import type { MapMarker, MapSurfaceProps } from '@/src/services/tiles/MapSurface';

import { convertCameraToRegion, convertRegionToCamera } from './nativeRegion';

const MOVE_DURATION_MS = 300;
const TILE_REFRESH_INTERVAL_MS = 700;
/** Any value but 0 stops iOS from touching a tile's modification time, which gives its age. */
const TILE_CACHE_MAX_AGE_SEC = 2 ** 30;
/** Above every zoom that a gesture reaches; the overlays disappear beyond it. */
const MAX_OVERLAY_ZOOM = 25;

function TileOverlays({ downloadCount }: { downloadCount: number }) {
  const { directoryUri, gridTileUri } = useServices().tileStore;
  const [revision, setRevision] = useState(downloadCount);
  const [scheduleRefresh] = useState(() =>
    throttle(setRevision, TILE_REFRESH_INTERVAL_MS, { leading: false }),
  );

  useEffect(() => scheduleRefresh(downloadCount), [downloadCount, scheduleRefresh]);

  return (
    <>
      {/* Not a LocalTile: on iOS, each refresh of a UrlTile moves other overlay types above it. */}
      <UrlTile
        urlTemplate={gridTileUri}
        shouldReplaceMapContent
        tileSize={TILE_SIZE}
        maximumZ={MAX_OVERLAY_ZOOM}
        zIndex={-2}
      />
      {/* In offline mode the URL is never requested. Changing it makes the map reread the cache. */}
      <UrlTile
        urlTemplate={`${directoryUri}/{z}/{x}/{y}?revision=${revision}`}
        offlineMode
        tileCachePath={directoryUri}
        tileCacheMaxAge={TILE_CACHE_MAX_AGE_SEC}
        tileSize={TILE_SIZE}
        maximumNativeZ={MAX_ZOOM}
        maximumZ={MAX_OVERLAY_ZOOM}
        zIndex={-1}
      />
    </>
  );
}

/** Apple Maps ignores `anchor` and `rotation`, so the content is a centred, pre-rotated square. */
function NativeMarker({ marker }: { marker: MapMarker }) {
  const { lat, lon, radius, content, accessibilityLabel, onPress } = marker;

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={onPress ? 2 : 1}
      accessibilityLabel={accessibilityLabel}
      stopPropagation
      onPress={onPress}
    >
      <View collapsable={false} style={{ width: 2 * radius, height: 2 * radius }}>
        {content}
      </View>
    </Marker>
  );
}

/** Draws the map with react-native-maps, which has no web build and needs a key on Android. */
export function NativeMapSurface({
  size,
  requestedCamera,
  tileLayer,
  markers,
  accuracyCircle,
  onCameraChange,
  onBackgroundPress,
}: MapSurfaceProps) {
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertCameraToRegion(requestedCamera, size.width));
  // Android ignores commands until onMapReady. iOS emits that event only when its base map renders.
  const [isReady, setIsReady] = useState(Platform.OS === 'ios');

  const moveCamera = useEffectEvent(() =>
    map.current?.animateToRegion(
      convertCameraToRegion(requestedCamera, size.width),
      MOVE_DURATION_MS,
    ),
  );
  useEffect(() => {
    if (isReady) moveCamera();
  }, [isReady, requestedCamera]);

  function handleRegionChange(region: Region): void {
    if (isReady) onCameraChange(convertRegionToCamera(region, size.width));
  }

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      // Apple Maps has no 'none' type; there the grid overlay replaces the base map.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChange={handleRegionChange}
      onRegionChangeComplete={handleRegionChange}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onBackgroundPress();
      }}
    >
      <TileOverlays downloadCount={tileLayer.downloadCount} />
      {accuracyCircle && (
        <Circle
          center={{ latitude: accuracyCircle.lat, longitude: accuracyCircle.lon }}
          radius={accuracyCircle.radiusM}
          fillColor={accuracyCircle.color}
          strokeColor={accuracyCircle.color}
        />
      )}
      {markers.map((marker) => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
