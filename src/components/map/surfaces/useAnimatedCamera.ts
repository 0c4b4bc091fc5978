import { useEffect, useMemo } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/src/domain/drawing/points';
import type { MapCamera } from '@/src/domain/map/camera';
import { convertFromWorld, convertToWorld } from '@/src/domain/map/webMercator';

/** A longer move jumps, because animating it would load the tiles of every zoom in between. */
const MAX_ANIMATED_ZOOM_CHANGE = 3;

/** The centre in world coordinates, and the zoom, on the UI thread. */
export type AnimatedCamera = Record<'x' | 'y' | 'zoom', SharedValue<number>>;

export function animateCamera(camera: AnimatedCamera, center: Point, zoom: number): void {
  'worklet';
  const duration = Math.abs(zoom - camera.zoom.get()) > MAX_ANIMATED_ZOOM_CHANGE ? 0 : 250;
  const nearestX = center.x + Math.round(camera.x.get() - center.x);
  camera.x.set(withTiming(nearestX, { duration }));
  camera.y.set(withTiming(center.y, { duration }));
  camera.zoom.set(withTiming(zoom, { duration }));
}

export function useAnimatedCamera(
  requestedCamera: MapCamera,
  onCameraChange: (camera: MapCamera) => void,
): AnimatedCamera {
  const x = useSharedValue(convertToWorld(requestedCamera).x);
  const y = useSharedValue(convertToWorld(requestedCamera).y);
  const zoom = useSharedValue(requestedCamera.zoom);
  const camera = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);

  useEffect(() => {
    animateCamera(camera, convertToWorld(requestedCamera), requestedCamera.zoom);
  }, [camera, requestedCamera]);

  function reportCamera(state: Point & { zoom: number }): void {
    onCameraChange({ ...convertFromWorld(state), zoom: state.zoom });
  }

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (state) => scheduleOnRN(reportCamera, state),
    [onCameraChange],
  );

  return camera;
}
