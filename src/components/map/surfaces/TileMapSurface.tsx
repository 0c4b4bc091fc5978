import times from 'lodash/times';
import type { PropsWithChildren } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { PALETTES } from '@/src/constants/theme';
import type { Point, Size } from '@/src/domain/drawing/points';
import {
  computeMetresPerPoint,
  computeScreenOffset,
  convertToWorld,
  getWorldSize,
  TILE_SIZE,
} from '@/src/domain/map/webMercator';
import { useServices } from '@/src/hooks/useServices';
import type { MapMarker, MapSurfaceProps } from '@/src/services/tiles/MapSurface';

import { CenteredLayer } from '../../ui/CenteredLayer';
import { Touchable } from '../../ui/Touchable';
import { type AnimatedCamera, useAnimatedCamera } from './useAnimatedCamera';
import { useMapGestures } from './useMapGestures';

/** Tiles overlap slightly, because rounding would otherwise show seams between them. */
const TILE_RADIUS = TILE_SIZE / 2 + 0.4;
const CIRCLE_RADIUS = 128;

interface AnchoredLayerProps extends PropsWithChildren<Point> {
  camera: AnimatedCamera;
  radius: number;
  /** The zoom at which the content has its layout size. Without it, the content never scales. */
  nativeZoom?: number;
  testID?: string;
}

/**
 * Keeps its content at the world point x, y. The offset is computed in JavaScript, because native
 * transforms are float32 and the world is up to 2²⁷ points wide.
 */
function AnchoredLayer({ camera, x, y, radius, nativeZoom, testID, children }: AnchoredLayerProps) {
  const style = useAnimatedStyle(() => {
    const zoom = camera.zoom.get();
    const offset = computeScreenOffset({ x, y }, { x: camera.x.get(), y: camera.y.get() }, zoom);
    const scale = 2 ** (zoom - (nativeZoom ?? zoom));
    return { transform: [{ translateX: offset.x }, { translateY: offset.y }, { scale }] };
  });

  return (
    <CenteredLayer radius={radius} style={style} pointerEvents="box-none" testID={testID}>
      {children}
    </CenteredLayer>
  );
}

/** The grey grid, which pans with the map. */
function GridBackground({ camera, size }: { camera: AnimatedCamera; size: Size }) {
  const { gridTileUri } = useServices().tileStore;
  const columnCount = Math.ceil(size.width / TILE_SIZE) + 1;
  const rowCount = Math.ceil(size.height / TILE_SIZE) + 1;

  const style = useAnimatedStyle(() => {
    const tileCount = getWorldSize(camera.zoom.get()) / TILE_SIZE;
    const [translateX, translateY] = [camera.x.get() * tileCount, camera.y.get() * tileCount].map(
      (position) => (Math.floor(position) - position) * TILE_SIZE,
    );
    return { transform: [{ translateX }, { translateY }] };
  });

  return (
    <Animated.View style={[{ position: 'absolute', width: columnCount * TILE_SIZE }, style]}>
      <View className="flex-row flex-wrap" style={{ backgroundColor: PALETTES.light.border }}>
        {times(columnCount * rowCount, (index) => (
          <Image
            key={index}
            source={{ uri: gridTileUri }}
            fadeDuration={0}
            style={{ width: TILE_SIZE, height: TILE_SIZE }}
          />
        ))}
      </View>
    </Animated.View>
  );
}

function MarkerContent({ marker }: { marker: MapMarker }) {
  const { content, accessibilityLabel, onPress } = marker;

  return (
    <View pointerEvents="box-none" className="flex-1 items-center justify-center">
      <View pointerEvents="none" aria-hidden className="absolute inset-0">
        {content}
      </View>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={onPress}
          className="h-full max-h-16 w-full max-w-16 rounded-full active:bg-position/20"
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label={accessibilityLabel}
          pointerEvents="none"
          className="h-full w-full"
        />
      )}
    </View>
  );
}

/** Draws the map from tile images. Unlike react-native-maps, it needs no key on Android. */
export function TileMapSurface({
  size,
  requestedCamera,
  tileLayer,
  markers,
  accuracyCircle,
  onCameraChange,
  onBackgroundPress,
}: MapSurfaceProps) {
  const camera = useAnimatedCamera(requestedCamera, onCameraChange);
  const gestures = useMapGestures(camera, size);

  return (
    <GestureDetector gesture={gestures}>
      <View testID="tile-map" collapsable={false} className="absolute inset-0 overflow-hidden">
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
          onPress={onBackgroundPress}
          className="absolute inset-0"
        >
          <View pointerEvents="none" className="flex-1">
            <GridBackground camera={camera} size={size} />
            {tileLayer.images.map(({ key, uri, tile: { x, y, z } }) => (
              <AnchoredLayer
                key={key}
                camera={camera}
                x={(x + 0.5) / 2 ** z}
                y={(y + 0.5) / 2 ** z}
                radius={TILE_RADIUS}
                nativeZoom={z}
              >
                <Image
                  testID="map-tile"
                  source={{ uri }}
                  fadeDuration={0}
                  style={StyleSheet.absoluteFill}
                />
              </AnchoredLayer>
            ))}
            {accuracyCircle && (
              <AnchoredLayer
                camera={camera}
                {...convertToWorld(accuracyCircle)}
                radius={CIRCLE_RADIUS}
                nativeZoom={Math.log2(
                  (CIRCLE_RADIUS * computeMetresPerPoint(accuracyCircle.lat, 0)) /
                    accuracyCircle.radiusM,
                )}
              >
                <View
                  className="flex-1 rounded-full"
                  style={{ backgroundColor: accuracyCircle.color }}
                />
              </AnchoredLayer>
            )}
          </View>
        </Pressable>
        {markers.map((marker) => (
          <AnchoredLayer
            key={marker.key}
            testID="map-marker"
            camera={camera}
            {...convertToWorld(marker)}
            radius={marker.radius}
          >
            <MarkerContent marker={marker} />
          </AnchoredLayer>
        ))}
      </View>
    </GestureDetector>
  );
}
