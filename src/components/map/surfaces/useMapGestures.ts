import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, clamp, Easing, withTiming } from 'react-native-reanimated';

import type { Point, Size } from '@/src/domain/drawing/points';
import { getMinZoom, MAX_ZOOM } from '@/src/domain/map/camera';
import { getWorldSize } from '@/src/domain/map/webMercator';

import { animateCamera, type AnimatedCamera } from './useAnimatedCamera';

// A cubic ease-out starts at three times its mean speed, which matches the finger's velocity.
const INERTIA_DURATION_MS = 750;
const INERTIA_TRAVEL_SEC = INERTIA_DURATION_MS / 3000;

function createMapGestures(camera: AnimatedCamera, size: Size) {
  const minZoom = getMinZoom(size);

  /** Returns the centre after the map has moved by the given points. */
  function getPannedCenter(deltaX: number, deltaY: number): Point {
    'worklet';
    const worldSize = getWorldSize(camera.zoom.get());
    return {
      x: camera.x.get() - deltaX / worldSize,
      y: clamp(camera.y.get() - deltaY / worldSize, 0, 1),
    };
  }

  /** Returns the camera that keeps the map still at the focal point. */
  function getZoomedCamera(zoomChange: number, focalX: number, focalY: number) {
    'worklet';
    const zoom = clamp(camera.zoom.get() + zoomChange, minZoom, MAX_ZOOM);
    const ratio = 2 ** (camera.zoom.get() - zoom) - 1;
    const center = getPannedCenter(
      (focalX - size.width / 2) * ratio,
      (focalY - size.height / 2) * ratio,
    );
    return { center, zoom };
  }

  function setCenter({ x, y }: Point): void {
    'worklet';
    camera.x.set(x);
    camera.y.set(y);
  }

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .averageTouches(true)
    .onBegin(() => {
      cancelAnimation(camera.x);
      cancelAnimation(camera.y);
    })
    .onChange(({ changeX, changeY }) => setCenter(getPannedCenter(changeX, changeY)))
    .onEnd(({ velocityX, velocityY }) => {
      const { x, y } = getPannedCenter(
        velocityX * INERTIA_TRAVEL_SEC,
        velocityY * INERTIA_TRAVEL_SEC,
      );
      const config = { duration: INERTIA_DURATION_MS, easing: Easing.out(Easing.cubic) };
      camera.x.set(withTiming(x, config));
      camera.y.set(withTiming(y, config));
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      const { center, zoom } = getZoomedCamera(Math.log2(scaleChange), focalX, focalY);
      setCenter(center);
      camera.zoom.set(zoom);
    });

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const { center, zoom } = getZoomedCamera(1, x, y);
      animateCamera(camera, center, zoom);
    });

  return Gesture.Race(doubleTap, Gesture.Simultaneous(pan, pinch));
}

/** Pan with inertia, pinch about the fingers, and double tap to zoom in. */
export function useMapGestures(camera: AnimatedCamera, size: Size) {
  return useMemo(() => createMapGestures(camera, size), [camera, size]);
}
