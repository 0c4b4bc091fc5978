import clamp from 'lodash/clamp';
import throttle from 'lodash/throttle';
import { useState } from 'react';

import type { Coordinates } from '@/src/domain/coordinates/types';
import type { Size } from '@/src/domain/drawing/points';
import { getDefaultCamera, getMinZoom, type MapCamera, MAX_ZOOM } from '@/src/domain/map/camera';

/** Surfaces report every frame of a gesture, and React needs only some of them. */
const CAMERA_UPDATE_INTERVAL_MS = 150;

export function useMapCamera(points: Coordinates[], position: Coordinates | null, viewport: Size) {
  const [requestedCamera, setRequestedCamera] = useState(() =>
    getDefaultCamera(points, position, viewport),
  );
  const [camera, setCamera] = useState(requestedCamera);
  const [handleCameraChange] = useState(() => throttle(setCamera, CAMERA_UPDATE_INTERVAL_MS));

  function moveCamera({ lat, lon, zoom }: MapCamera): void {
    setRequestedCamera({ lat, lon, zoom: clamp(zoom, getMinZoom(viewport), MAX_ZOOM) });
  }

  // A map that opened on the world moves to the first record or position that arrives.
  const hasContent = points.length > 0 || position !== null;
  const [hasShownContent, setHasShownContent] = useState(hasContent);
  if (hasContent && !hasShownContent) {
    setHasShownContent(true);
    moveCamera(getDefaultCamera(points, position, viewport));
  }

  return { camera, requestedCamera, moveCamera, handleCameraChange };
}
